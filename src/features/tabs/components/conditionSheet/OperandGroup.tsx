import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldInput } from '../../../../components/fields/FieldInput';
import { TagSuggestions } from '../../../../components/fields/TagSuggestions';
import { Group } from '../../../../components/lists/Group';
import { TextField, type TextFieldProps } from '../../../../components/lists/TextField';
import { Chip } from '../../../../components/primitives/Chip';
import { ChipRow } from '../../../../components/primitives/ChipRow';
import {
  getOperandText,
  type OperandName,
  setDraftOperand,
  setDraftText,
} from '../../../../domain/conditionDraft';
import type { ConditionForm } from '../../hooks/useConditionForm';

const COMMON_DAY_COUNTS = [3, 7, 30, 90];

interface OperandProps {
  form: ConditionForm;
}

/** The inputs that the draft's operator takes. */
export function OperandGroup({ form }: OperandProps): ReactElement | null {
  const { t } = useTranslation();
  const { operator, operand } = form.draft;
  const currencyHint = operand.type === 'amount' ? t('tabs.condition.currencyHint') : '';

  switch (operator) {
    case null:
    case 'inCategory':
    case 'isOn':
    case 'isOff':
      return null;
    case 'anyTextContains':
    case 'contains':
      return (
        <Group>
          <TextOperand
            form={form}
            label={t('tabs.condition.text')}
            placeholder={t('tabs.condition.textPlaceholder')}
          />
        </Group>
      );
    case 'hasTag':
      return (
        <Group>
          <TagOperand form={form} />
        </Group>
      );
    case 'withinNextDays':
      return (
        <Group footer={t('tabs.condition.daysHint')}>
          <DayCountOperand form={form} />
        </Group>
      );
    case 'between':
      return (
        <Group footer={[t('tabs.condition.rangeHint'), currencyHint].filter(Boolean).join('\n')}>
          <ValueOperand form={form} name="operand" label={t('tabs.condition.from')} />
          <ValueOperand form={form} name="endOperand" label={t('tabs.condition.to')} />
        </Group>
      );
    case 'equals':
    case 'greaterThan':
    case 'lessThan':
    case 'before':
    case 'after': {
      const label = t(operand.type === 'date' ? 'tabs.condition.date' : 'tabs.condition.value');
      return (
        <Group footer={currencyHint}>
          <ValueOperand form={form} name="operand" label={label} />
        </Group>
      );
    }
  }
}

function ValueOperand({ form, name, label }: OperandProps & { name: OperandName; label: string }) {
  const { draft } = form;
  if (!draft.field) return null;
  return (
    <FieldInput
      field={draft.field}
      label={label}
      draft={draft[name]}
      error={form.getError(name)}
      keyboard={{ multiline: false, onBlur: form.handleBlur }}
      onChange={operand => form.setDraft(setDraftOperand(draft, name, operand))}
    />
  );
}

function TextOperand({ form, ...fieldProps }: OperandProps & TextFieldProps) {
  return (
    <TextField
      {...fieldProps}
      autoCapitalize="none"
      returnKeyType="done"
      value={getOperandText(form.draft.operand)}
      error={form.getError('operand')}
      onChangeText={text => form.setDraft(setDraftText(form.draft, text))}
      onBlur={form.handleBlur}
    />
  );
}

function TagOperand({ form }: OperandProps) {
  const { t } = useTranslation();
  const text = getOperandText(form.draft.operand);
  return (
    <TextOperand
      form={form}
      label={t('tabs.condition.tag')}
      placeholder={t('tabs.condition.tagPlaceholder')}
      footer={
        <TagSuggestions
          query={text}
          chosenTags={[text]}
          onSelect={tag => form.setDraft(setDraftText(form.draft, tag))}
        />
      }
    />
  );
}

function DayCountOperand({ form }: OperandProps) {
  const { t } = useTranslation();
  const chips = COMMON_DAY_COUNTS.map(count => (
    <Chip
      key={count}
      placement="surface"
      label={t('tabs.condition.dayCount', { count })}
      isSelected={getOperandText(form.draft.operand) === String(count)}
      onPress={() => form.setDraft(setDraftText(form.draft, String(count)))}
    />
  ));
  return (
    <TextOperand
      form={form}
      label={t('tabs.condition.days')}
      keyboardType="number-pad"
      footer={<ChipRow>{chips}</ChipRow>}
    />
  );
}
