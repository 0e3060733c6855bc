import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../../components/primitives/Button';
import type { Category } from '../../../domain/category';
import type { Item } from '../../../domain/item';

/** Returns undefined if the item is trashed or its category is not repeatable. */
export function useAddEntryAction(item: Item, category: Category): Action | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!category.isRepeatable || item.deletedAt !== null) return undefined;
  return {
    label: t('history.addEntry'),
    icon: 'plus',
    onPress: () => navigation.navigate('EntryEditor', { itemId: item.id }),
  };
}
