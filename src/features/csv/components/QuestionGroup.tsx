import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { RadioRow } from '../../../components/lists/RadioRow';
import { Row } from '../../../components/lists/Row';
import type { ColumnCheck } from '../../../domain/csv/plan/checkColumn';
import type { Reading } from '../../../domain/csv/plan/detectNotations';
import { chooseNotation } from '../../../domain/csv/plan/importPlan';
import { toDraft } from '../../../domain/fieldDraft';
import { useFormatters } from '../../../i18n/useFormatters';
import { tileColors } from '../../../theme/tokens';
import type { PlanEditorProps } from './planEditorProps';

interface QuestionGroupProps extends PlanEditorProps {
  check: ColumnCheck;
  showsError: boolean;
}

/** Asks what a column's ambiguous cells mean. Renders nothing if it has none. */
export function QuestionGroup({ plan, check, showsError, onChange }: QuestionGroupProps) {
  const { t } = useTranslation();
  const { formatValue, separators } = useFormatters();
  const {
    column,
    field,
    answer,
    detection: { ambiguity },
  } = check;
  if (!ambiguity) return null;

  function formatReading({ result }: Reading): string {
    if (!result.isValid || !result.value) return t('csv.question.invalidReading');
    // Grouping separators would make a number's readings as ambiguous as the cell.
    const draft = toDraft(result.value, separators);
    return 'text' in draft ? draft.text : formatValue(field, result.value);
  }

  return (
    <Group>
      <Row
        icon={answer ? 'check' : 'help'}
        iconColor={answer ? tileColors.green : tileColors.orange}
        title={t('csv.question.title', { text: ambiguity.text })}
        subtitle={t('csv.question.scope', { label: column.label })}
        error={showsError && !answer ? t('csv.question.unanswered') : undefined}
      />
      {ambiguity.readings.map(reading => (
        <RadioRow
          key={reading.notation}
          title={formatReading(reading)}
          subtitle={t(`csv.notations.${reading.notation}`)}
          isSelected={reading.notation === answer}
          onPress={() => onChange(chooseNotation(plan, column, reading.notation))}
        />
      ))}
    </Group>
  );
}
