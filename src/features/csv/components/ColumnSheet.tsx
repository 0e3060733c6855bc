import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '../../../components/fields/fieldTypeIcons';
import { Group } from '../../../components/lists/Group';
import { LabeledRow } from '../../../components/lists/LabeledRow';
import type { Option } from '../../../components/screens/OptionList';
import { OptionSheet } from '../../../components/screens/OptionSheet';
import { createColumnField } from '../../../domain/csv/plan/columnField';
import {
  canAddField,
  type ColumnMapping,
  type ImportPlan,
  isNewField,
} from '../../../domain/csv/plan/importPlan';
import { listImportableFields } from '../../../domain/csv/plan/matchFields';
import { listExamples } from '../../../domain/csv/plan/sampleCells';
import { sampleColumn } from '../../../domain/csv/plan/suggestField';
import { type Field, FIELD_TYPES } from '../../../domain/field';
import { buildExcerpt } from '../../../domain/snippet';

const NEW_FIELD_TYPES = FIELD_TYPES.filter(type => type !== 'photo');

interface ColumnSheetProps {
  plan: ImportPlan;
  mapping: ColumnMapping;
  onSelect: (field: Field | null) => Promise<void>;
  onClose: () => void;
}

/** An option's value is the id of a stored field, the type of a new field, or null. */
export function ColumnSheet({ plan, mapping, onSelect, onClose }: ColumnSheetProps) {
  const { t } = useTranslation();
  const { baseCategory, defaults } = plan;
  const { column, field } = mapping;
  const storedFields = listImportableFields(baseCategory).slice(1);
  const newField = field && isNewField(plan, field) ? field : null;
  const examples = listExamples(column.cells).map(buildExcerpt).join('\n');

  const options: Option<string | null>[] = [
    { value: null, label: t('csv.columns.skip'), icon: 'minus-circle-outline' },
    ...storedFields.map(({ id, label, type }) => ({
      value: id,
      label,
      detail: t(`fieldTypes.${type}`),
      icon: FIELD_TYPE_ICONS[type],
      iconColor: baseCategory.color,
      section: t('csv.columns.storedFields', { name: baseCategory.name }),
    })),
    ...NEW_FIELD_TYPES.map(type => ({
      value: type,
      label: t(`fieldTypes.${type}`),
      icon: FIELD_TYPE_ICONS[type],
      iconColor: baseCategory.color,
      section: t('csv.columns.newField'),
      isDisabled: !newField && !canAddField(plan),
    })),
  ];

  function getOptionField(value: string | null): Field | null {
    const type = NEW_FIELD_TYPES.find(candidate => candidate === value);
    if (!type) return storedFields.find(({ id }) => id === value) ?? null;
    return newField?.type === type
      ? newField
      : createColumnField(sampleColumn(column), type, defaults);
  }

  return (
    <OptionSheet
      title={column.label}
      header={
        <Group>
          <LabeledRow label={t('csv.columns.examples')} value={examples || t('common.none')} />
        </Group>
      }
      options={options}
      value={newField?.type ?? field?.id ?? null}
      isSearchable={false}
      onSelect={value => onSelect(getOptionField(value))}
      onClose={onClose}
    />
  );
}
