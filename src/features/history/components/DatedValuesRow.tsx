import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { CellInteraction } from '../../../components/lists/Cell';
import { Row } from '../../../components/lists/Row';
import { Badge } from '../../../components/primitives/Badge';
import { Text } from '../../../components/primitives/Text';
import type { Field } from '../../../domain/field';
import type { EntryContent } from '../../../domain/history/entryContent';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import { describeDetails, describeFigure } from '../describeEntry';

interface DatedValuesRowProps extends Pick<CellInteraction, 'onPress' | 'onLongPress'> {
  content: EntryContent;
  fields: readonly Field[];
  /** The field whose value is drawn as the row's figure. */
  trendField: Field | undefined;
  /** The scaled value of `trendField` minus the previous one. */
  difference?: number;
}

export function DatedValuesRow({
  content,
  fields,
  trendField,
  difference,
  ...interaction
}: DatedValuesRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const title = formatters.formatDay(content.day);
  const isEmpty = Object.keys(content.values).length === 0 && content.note === '';
  const details = isEmpty
    ? t('history.entries.noValues')
    : describeDetails(content, fields, trendField, formatters);
  const figure =
    trendField &&
    describeFigure(trendField, content.values[trendField.id], difference, { t, formatters });
  const label = [title, figure?.text, figure?.badge?.accessibilityLabel, details]
    .filter(Boolean)
    .join(', ');

  return (
    <Row
      title={title}
      subtitle={details}
      accessibilityLabel={label}
      trailing={
        figure && (
          <Figure>
            {figure.badge && <Badge label={figure.badge.label} />}
            <Value weight="bold" align="right">
              {figure.text}
            </Value>
          </Figure>
        )
      }
      {...interaction}
    />
  );
}

// If both do not fit on one line, wrap-reverse places the badge below the value.
const Figure = styled.View`
  max-width: 50%;
  flex-direction: row;
  flex-wrap: wrap-reverse;
  align-items: center;
  justify-content: flex-end;
  column-gap: ${spacing.sm}px;
  padding: ${spacing.sm}px 0;
`;

const Value = styled(Text)`
  flex-shrink: 1;
`;
