import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/states/EmptyState';
import { useCategories } from '../../../store/useCategories';

export function NoItemsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCategories = useCategories().length > 0;
  const action = hasCategories
    ? {
        label: t('statistics.empty.addItem'),
        onPress: () => navigation.navigate('ItemEditor', { mode: 'create' }),
      }
    : {
        label: t('statistics.empty.createCategory'),
        onPress: () => navigation.navigate('CategoryEditor'),
      };

  return (
    <EmptyState
      icon="chart-box"
      title={t('statistics.empty.title')}
      message={t('statistics.empty.message')}
      action={action}
    />
  );
}
