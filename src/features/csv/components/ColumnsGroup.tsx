import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyChip } from '../../../components/fields/CurrencyChip';
import { FIELD_TYPE_ICONS } from '../../../components/fields/fieldTypeIcons';
import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import {
  assignField,
  canAddField,
  type ColumnMapping,
  isNewField,
  isTitleMapping,
} from '../../../domain/csv/plan/importPlan';
import { MAX_FIELD_COUNT } from '../../../domain/limits';
import { describeMapping } from '../describeImport';
import { ColumnSheet } from './ColumnSheet';
import type { PlanEditorProps } from './planEditorProps';

export function ColumnsGroup({ plan, onChange }: PlanEditorProps) {
  const { t } = useTranslation();
  return (
    <Group
      header={t('csv.columns.header')}
      footer={canAddField(plan) ? undefined : t('errors.tooManyFields', { max: MAX_FIELD_COUNT })}
    >
      {plan.mappings.map(mapping => (
        <ColumnRow key={mapping.column.index} plan={plan} mapping={mapping} onChange={onChange} />
      ))}
    </Group>
  );
}

function ColumnRow({ plan, mapping, onChange }: PlanEditorProps & { mapping: ColumnMapping }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { column, field } = mapping;
  const isEditable = !isTitleMapping(plan, mapping);
  const currencyChip = field?.type === 'amount' && isNewField(plan, field) && (
    <CurrencyChip
      label={column.label}
      currency={field.options.currency ?? plan.defaults.defaultCurrency}
      onChange={currency =>
        onChange(assignField(plan, column, { ...field, options: { ...field.options, currency } }))
      }
    />
  );

  return (
    <>
      <Row
        icon={field ? FIELD_TYPE_ICONS[field.type] : 'minus-circle-outline'}
        iconColor={field ? plan.baseCategory.color : undefined}
        title={column.label}
        subtitle={describeMapping(t, plan, mapping)}
        hasChevron={isEditable && !currencyChip}
        control={currencyChip}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <ColumnSheet
          plan={plan}
          mapping={mapping}
          onSelect={selectedField => onChange(assignField(plan, column, selectedField))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
