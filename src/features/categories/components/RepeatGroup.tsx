import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '../../../components/fields/fieldTypeIcons';
import { ActionRow } from '../../../components/lists/ActionRow';
import { Group } from '../../../components/lists/Group';
import { SwitchRow } from '../../../components/lists/ToggleRows';
import { MultiOptionSheet } from '../../../components/screens/OptionSheet';
import { type Category, getRepeatableFields } from '../../../domain/category';
import {
  listRepeatableCandidates,
  setCategoryRepeatable,
  setRepeatableFields,
} from '../../../domain/categoryEdit';

interface RepeatGroupProps {
  category: Category;
  onChange: (category: Category) => void;
  onAddRepeatableField: () => unknown;
}

/** The repeatable toggle. While it is on and no field repeats, it offers to choose or add one. */
export function RepeatGroup({ category, onChange, onAddRepeatableField }: RepeatGroupProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const candidates = listRepeatableCandidates(category);
  const needsField = category.isRepeatable && getRepeatableFields(category).length === 0;

  return (
    <Group footer={t(needsField ? 'categories.repeat.noFields' : 'categories.repeat.description')}>
      <SwitchRow
        title={t('categories.repeat.toggle')}
        value={category.isRepeatable}
        onChange={isRepeatable => onChange(setCategoryRepeatable(category, isRepeatable))}
      />
      {needsField && candidates.length > 0 && (
        <ActionRow
          icon="check-circle"
          label={t('categories.repeat.chooseFields')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {needsField && (
        <ActionRow label={t('categories.repeat.addField')} onPress={onAddRepeatableField} />
      )}
      {isSheetOpen && (
        <MultiOptionSheet
          title={t('categories.repeat.sheetTitle')}
          options={candidates.map(field => ({
            value: field.id,
            label: field.label,
            icon: FIELD_TYPE_ICONS[field.type],
          }))}
          values={[]}
          isRequired
          onDone={fieldIds => onChange(setRepeatableFields(category, fieldIds))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Group>
  );
}
