import { useTranslation } from 'react-i18next';

import { toCategoryOption } from '../../../components/screens/categoryOption';
import type { Option } from '../../../components/screens/OptionList';
import type { MoveInventory } from '../../../domain/move/moveInventory';
import { useCategories } from '../../../store/useCategories';

/** Returns the categories to which at least one of the selected items can move. */
export function useTargetOptions({ categoryContents }: MoveInventory): Option<string>[] {
  const { t } = useTranslation();
  const sourceIds = Object.keys(categoryContents);

  return useCategories()
    .filter(({ id }) => sourceIds.some(sourceId => sourceId !== id))
    .map(category => {
      const content = categoryContents[category.id];
      return {
        ...toCategoryOption(category),
        subtitle: content && t('move.alreadyHere', { count: content.itemCount }),
      };
    });
}
