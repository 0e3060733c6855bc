import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../theme/themes';
import { Text } from '../primitives/Text';
import { Cell, type CellInteraction, type CellSlots } from './Cell';
import { InlineError } from './InlineError';

export interface LabeledContent extends CellSlots {
  label: string;
  /** Appends "Required" to the label. */
  isRequired?: boolean;
  /** Shown below the content while there is no error. */
  hint?: string;
  error?: string;
}

interface LabeledRowProps extends LabeledContent, CellInteraction {
  /** Text content. Use `children` for anything else. */
  value?: string;
  valueTone?: Tone;
  labelTone?: Tone;
  children?: ReactNode;
}

export function LabeledRow({
  label,
  isRequired,
  hint,
  error,
  value,
  valueTone,
  labelTone = 'secondary',
  accessibilityLabel,
  children,
  ...cellProps
}: LabeledRowProps) {
  const { t } = useTranslation();
  const caption = isRequired ? `${label} · ${t('common.required')}` : label;

  return (
    <Cell
      label={accessibilityLabel ?? [caption, value, error ?? hint].filter(Boolean).join(', ')}
      {...cellProps}
    >
      <Text variant="caption" tone={error ? 'danger' : labelTone}>
        {caption}
      </Text>
      {value ? (
        <Text tone={valueTone} selectable={!cellProps.onPress}>
          {value}
        </Text>
      ) : null}
      {children}
      {error ? <InlineError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Cell>
  );
}
