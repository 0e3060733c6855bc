import { useTheme } from 'styled-components/native';

import { toIconName } from '../../../components/primitives/Icon';
import { IconTile } from '../../../components/primitives/IconTile';
import type { SavedTab } from '../../../domain/savedTab';
import { isTabBroken } from '../../../domain/tabReferences';
import { useCategories } from '../../../store/useCategories';

/** A tab that covers exactly one category has that category's icon. */
export function TabIcon({ tab }: { tab: SavedTab }) {
  const { colors } = useTheme();
  const categories = useCategories();
  const category = categories.find(({ id }) =>
    tab.conditions.every(({ categoryId }) => categoryId === id),
  );

  if (isTabBroken(tab, categories)) return <IconTile icon="alert" color={colors.warning} />;
  if (category) return <IconTile icon={toIconName(category.icon)} color={category.color} />;
  return <IconTile icon="filter-variant" color={colors.accent} />;
}
