import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/lists/ActionRow';
import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import type { MoveInventory } from '../../../domain/move/moveInventory';
import { useTargetOptions } from '../hooks/useTargetOptions';

interface TargetChooserProps {
  itemCount: number;
  inventory: MoveInventory;
  onSelect: (categoryId: string) => void;
}

/** The first step of a move. */
export function TargetChooser({ itemCount, inventory, onSelect }: TargetChooserProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = useTargetOptions(inventory);
  const createAction = {
    label: t('move.createCategory'),
    onPress: () => navigation.navigate('CategoryEditor'),
  };

  return (
    <ScrollScreen>
      {options.length === 0 ? (
        <EmptyState
          icon="folder-move-outline"
          title={t('move.noTargetTitle')}
          message={t('move.noTargetMessage')}
          action={createAction}
        />
      ) : (
        <Group
          header={t('move.chooseTarget', { count: itemCount })}
          footer={t('move.chooseTargetHint')}
        >
          {options.map(({ value, label, subtitle, icon, iconColor }) => (
            <Row
              key={value}
              title={label}
              subtitle={subtitle}
              icon={icon}
              iconColor={iconColor}
              hasChevron
              onPress={() => onSelect(value)}
            />
          ))}
          <ActionRow {...createAction} />
        </Group>
      )}
    </ScrollScreen>
  );
}
