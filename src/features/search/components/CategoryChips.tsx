import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/primitives/Chip';
import { ScrollingChipRow } from '../../../components/primitives/ChipRow';
import { useCategories } from '../../../store/useCategories';

interface CategoryChipsProps {
  /** Null selects All. */
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

export function CategoryChips({ categoryId, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  const categories = useCategories();

  if (categories.length === 0) return null;
  return (
    <ScrollingChipRow role="radiogroup" aria-label={t('search.categoryFilter')}>
      {[{ id: null, name: t('common.all') }, ...categories].map(({ id, name }) => (
        <Chip
          key={String(id)}
          role="radio"
          label={name}
          isSelected={id === categoryId}
          onPress={() => onChange(id === categoryId ? null : id)}
        />
      ))}
    </ScrollingChipRow>
  );
}
