import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { toIconName } from '../../../components/primitives/Icon';
import { IconTile } from '../../../components/primitives/IconTile';
import { TextButton } from '../../../components/primitives/TextButton';
import type { Category } from '../../../domain/category';
import type { ValidationIssue } from '../../../domain/validation';
import { BAR_MAX_FONT_SCALE } from '../../../theme/tokens';
import { ColorSwatches } from './ColorSwatches';
import { IconSheet } from './IconSheet';
import { NameField } from './NameField';

const ICON_TILE_SIZE = 48;

interface AppearanceGroupProps {
  category: Category;
  nameIssue: ValidationIssue | null;
  isSubmitted: boolean;
  onChange: (category: Category) => void;
}

/** A category's name, icon and color. */
export function AppearanceGroup({
  category,
  nameIssue,
  isSubmitted,
  onChange,
}: AppearanceGroupProps) {
  const { t } = useTranslation();
  const [isIconSheetOpen, setIsIconSheetOpen] = useState(false);

  return (
    <Group>
      <NameField
        label={t('categories.editor.name')}
        placeholder={t('categories.editor.namePlaceholder')}
        value={category.name}
        issue={nameIssue}
        isSubmitted={isSubmitted}
        leading={
          <IconTile icon={toIconName(category.icon)} color={category.color} size={ICON_TILE_SIZE} />
        }
        control={
          <TextButton
            variant="secondary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            label={t('categories.editor.changeIcon')}
            onPress={() => setIsIconSheetOpen(true)}
          />
        }
        onChangeText={name => onChange({ ...category, name })}
      />
      <ColorSwatches value={category.color} onChange={color => onChange({ ...category, color })} />
      {isIconSheetOpen && (
        <IconSheet
          value={category.icon}
          color={category.color}
          onSelect={icon => onChange({ ...category, icon })}
          onClose={() => setIsIconSheetOpen(false)}
        />
      )}
    </Group>
  );
}
