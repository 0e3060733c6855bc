import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { toIconName } from '../../../components/primitives/Icon';
import { toCategoryOption } from '../../../components/screens/categoryOption';
import { OptionSheet } from '../../../components/screens/OptionSheet';
import { type Category, getCategoryById } from '../../../domain/category';
import { useCategories } from '../../../store/useCategories';

interface CategoryRowProps {
  category: Category;
  /** Called with another category. Without it, the row is read-only. */
  onChange?: (category: Category) => unknown;
}

export function CategoryRow({ category, onChange }: CategoryRowProps) {
  const { t } = useTranslation();
  const categories = useCategories();
  const [isOpen, setIsOpen] = useState(false);
  const isSelectable = onChange !== undefined && categories.length > 1;

  return (
    <Group>
      <Row
        title={t('items.editor.category')}
        value={category.name}
        icon={toIconName(category.icon)}
        iconColor={category.color}
        hasChevron={isSelectable}
        onPress={isSelectable ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <OptionSheet
          title={t('items.editor.category')}
          options={categories.map(toCategoryOption)}
          value={category.id}
          onSelect={id => id !== category.id && onChange?.(getCategoryById(categories, id))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Group>
  );
}
