import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertOffsetChips } from '../../../../components/fields/AlertOffsetChips';
import { CurrencySheet } from '../../../../components/fields/CurrencySheet';
import { Group } from '../../../../components/lists/Group';
import { LabeledRow } from '../../../../components/lists/LabeledRow';
import { Row } from '../../../../components/lists/Row';
import { SelectRow } from '../../../../components/lists/SelectRow';
import { TextField } from '../../../../components/lists/TextField';
import { SwitchRow } from '../../../../components/lists/ToggleRows';
import { type Category, isStatisticsDateField } from '../../../../domain/category';
import type { Field, FieldOfType, FieldType } from '../../../../domain/field';
import { validateUnit } from '../../../../domain/fieldEdit';
import { MAX_PHOTO_COUNT } from '../../../../domain/limits';
import { useIssueMessage } from '../../../../i18n/useIssueMessage';
import { useSettings } from '../../../../store/useSettings';

const PHOTO_COUNTS = Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => index + 1);

interface OptionsProps<Type extends FieldType> {
  category: Category;
  field: FieldOfType<Type>;
  onChange: (field: Field) => void;
}

/** The options of a field's type. A dropdown's choices are in ChoiceList. */
export function FieldOptionsGroup({
  field,
  ...props
}: OptionsProps<Exclude<FieldType, 'dropdown'>>) {
  switch (field.type) {
    case 'amount':
      return <AmountOptions field={field} {...props} />;
    case 'number':
      return <NumberOptions field={field} {...props} />;
    case 'date':
      return <DateOptions field={field} {...props} />;
    case 'alertDate':
      return <AlertDateOptions field={field} {...props} />;
    case 'photo':
      return <PhotoOptions field={field} {...props} />;
    case 'text':
    case 'tags':
    case 'phone':
    case 'email':
    case 'url':
    case 'switch':
    case 'checkbox':
      return null;
  }
}

function AmountOptions({ field, onChange }: OptionsProps<'amount'>) {
  const { t } = useTranslation();
  const { defaultCurrency } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { options } = field;

  function setCurrency(currency: string | null) {
    onChange({ ...field, options: { ...options, currency } });
  }

  return (
    <Group footer={t('categories.field.countInTotalsHint')}>
      <SwitchRow
        title={t('categories.field.useDefaultCurrency')}
        subtitle={t('categories.field.defaultCurrencyHint', { currency: defaultCurrency })}
        value={options.currency === null}
        onChange={usesDefault => setCurrency(usesDefault ? null : defaultCurrency)}
      />
      {options.currency !== null && (
        <Row
          title={t('categories.field.currency')}
          value={options.currency}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <SwitchRow
        title={t('categories.field.countInTotals')}
        value={options.isInTotals}
        onChange={isInTotals => onChange({ ...field, options: { ...options, isInTotals } })}
      />
      {isSheetOpen && (
        <CurrencySheet
          value={options.currency}
          onSelect={setCurrency}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Group>
  );
}

function NumberOptions({ field, onChange }: OptionsProps<'number'>) {
  const { t } = useTranslation();
  const getIssueMessage = useIssueMessage();
  const issue = validateUnit(field);
  return (
    <Group footer={t('categories.field.unitHint')}>
      <TextField
        label={t('categories.field.unit')}
        placeholder={t('categories.field.unitPlaceholder')}
        value={field.options.unit}
        error={issue ? getIssueMessage(issue) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={unit => onChange({ ...field, options: { unit } })}
      />
    </Group>
  );
}

function DateOptions({ category, field, onChange }: OptionsProps<'date'>) {
  const { t } = useTranslation();
  const otherDateField = category.fields.find(
    other => other.id !== field.id && isStatisticsDateField(other),
  );
  return (
    <Group footer={t('categories.field.statisticsDateHint')}>
      <SwitchRow
        title={t('categories.field.statisticsDate')}
        subtitle={
          otherDateField &&
          t('categories.field.statisticsDateTaken', { label: otherDateField.label })
        }
        value={field.options.isStatisticsDate}
        onChange={isStatisticsDate => onChange({ ...field, options: { isStatisticsDate } })}
      />
    </Group>
  );
}

function AlertDateOptions({ field, onChange }: OptionsProps<'alertDate'>) {
  const { t } = useTranslation();
  return (
    <Group footer={t('categories.field.remindersHint')}>
      <LabeledRow label={t('categories.field.reminders')}>
        <AlertOffsetChips
          value={field.options.alertOffsetsDays}
          onChange={alertOffsetsDays => onChange({ ...field, options: { alertOffsetsDays } })}
        />
      </LabeledRow>
    </Group>
  );
}

function PhotoOptions({ field, onChange }: OptionsProps<'photo'>) {
  const { t } = useTranslation();
  return (
    <Group>
      <SelectRow
        title={t('categories.field.maxPhotos')}
        options={PHOTO_COUNTS.map(count => ({
          value: count,
          label: t('common.photoCount', { count }),
        }))}
        value={field.options.maxPhotos}
        onChange={maxPhotos => onChange({ ...field, options: { maxPhotos } })}
      />
    </Group>
  );
}
