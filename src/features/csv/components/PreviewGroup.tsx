import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';

import { FIELD_TYPE_ICONS } from '../../../components/fields/fieldTypeIcons';
import { Group } from '../../../components/lists/Group';
import { Icon } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';
import type { ColumnCheck } from '../../../domain/csv/plan/checkColumn';
import type { CheckedPlan } from '../../../domain/csv/plan/checkPlan';
import { isTitleMapping } from '../../../domain/csv/plan/importPlan';
import { buildExcerpt } from '../../../domain/snippet';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';

const MAX_ROW_COUNT = 5;
const MAX_TEXT_WIDTH = 150;
const EMPTY_CELL_TEXT = '–';
const TABLE_STYLE = { flexGrow: 1 };

/** Shows the first rows as they will be stored, with the title column first. */
export function PreviewGroup({ plan }: { plan: CheckedPlan }) {
  const { t } = useTranslation();
  const titleChecks = plan.checks.filter(check => isTitleMapping(plan, check));
  const otherChecks = plan.checks.filter(check => !isTitleMapping(plan, check));

  return (
    <Group header={t('csv.import.preview')}>
      <ScrollView horizontal contentContainerStyle={TABLE_STYLE}>
        {[...titleChecks, ...otherChecks].map(check => (
          <PreviewColumn key={check.column.index} check={check} />
        ))}
      </ScrollView>
    </Group>
  );
}

function PreviewColumn({ check }: { check: ColumnCheck }) {
  const { column, field } = check;
  return (
    <Column>
      <TableCell>
        <Icon name={FIELD_TYPE_ICONS[field.type]} size={16} tone="secondary" />
        <CellText variant="caption" tone="secondary" weight="semiBold" numberOfLines={1}>
          {column.label}
        </CellText>
      </TableCell>
      {column.cells.slice(0, MAX_ROW_COUNT).map((text, rowIndex) => (
        <PreviewCell key={rowIndex} check={check} rowIndex={rowIndex} text={text} />
      ))}
    </Column>
  );
}

function PreviewCell({
  check,
  rowIndex,
  text,
}: {
  check: ColumnCheck;
  rowIndex: number;
  text: string;
}) {
  const { formatValue } = useFormatters();
  const result = check.readCell(rowIndex);
  let shownText = text;
  if (result.isValid) {
    // formatValue would mark a choice that the import has yet to add as removed.
    const { value } = result;
    shownText = value?.type === 'dropdown' ? value.text : formatValue(check.field, value);
  }

  return (
    <TableCell>
      {!result.isValid && <Icon name="alert-circle" size={14} tone="danger" />}
      <CellText variant="secondary" tone={result.isValid ? 'primary' : 'danger'} numberOfLines={1}>
        {buildExcerpt(shownText) || EMPTY_CELL_TEXT}
      </CellText>
    </TableCell>
  );
}

const Column = styled.View`
  flex-grow: 1;
`;

const TableCell = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.sm}px ${spacing.sm}px ${spacing.lg}px;
  border-bottom-width: ${StyleSheet.hairlineWidth}px;
  border-bottom-color: ${({ theme }) => theme.colors.separator};
`;

const CellText = styled(Text)`
  max-width: ${MAX_TEXT_WIDTH}px;
`;
