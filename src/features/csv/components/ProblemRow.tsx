import { useTranslation } from 'react-i18next';

import { LabeledRow } from '../../../components/lists/LabeledRow';
import { Text } from '../../../components/primitives/Text';
import type { Encoding } from '../../../domain/csv/file/encodings';
import type { Problem } from '../../../domain/csv/plan/problems';
import { buildExcerpt } from '../../../domain/snippet';
import { describeIssue } from '../describeImport';

export function ProblemRow({ problem, encoding }: { problem: Problem; encoding: Encoding }) {
  const { t } = useTranslation();
  const { rowNumber, column, text, issue } = problem;
  const rowLabel = t('csv.rowLabel', { rowNumber });

  return (
    <LabeledRow
      label={column ? `${rowLabel} · ${column.label}` : rowLabel}
      value={buildExcerpt(text)}
    >
      <Text variant="caption" tone="danger">
        {describeIssue(t, issue, encoding)}
      </Text>
    </LabeledRow>
  );
}
