import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/lists/ActionRow';
import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { toIconName } from '../../../components/primitives/Icon';
import { Header } from '../../../components/screens/Header';
import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useCategories } from '../../../store/useCategories';

/** The first step of a new item whose category is not known yet. */
export function CategoryChooser({ onSelect }: { onSelect: (categoryId: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories();
  const createAction = {
    label: t('items.editor.createCategory'),
    onPress: () => navigation.navigate('CategoryEditor'),
  };

  return (
    <ScrollScreen>
      <Header title={t('items.editor.createTitle')} />
      {categories.length === 0 ? (
        <EmptyState
          icon="shape-plus"
          title={t('items.editor.noCategoriesTitle')}
          message={t('items.editor.noCategoriesMessage')}
          action={createAction}
        />
      ) : (
        <Group header={t('items.editor.chooseCategory')}>
          {categories.map(({ id, name, icon, color }) => (
            <Row
              key={id}
              title={name}
              icon={toIconName(icon)}
              iconColor={color}
              hasChevron
              onPress={() => onSelect(id)}
            />
          ))}
          <ActionRow icon="plus" {...createAction} />
        </Group>
      )}
    </ScrollScreen>
  );
}
