import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/lists/ActionRow';
import { Group, GroupContent } from '../../../components/lists/Group';
import { InlineError } from '../../../components/lists/InlineError';
import { SwitchRow } from '../../../components/lists/ToggleRows';
import type { CheckedPlan } from '../../../domain/csv/plan/checkPlan';
import {
  countValidRows,
  listHeaderProblems,
  listRowProblems,
} from '../../../domain/csv/plan/problems';
import type { ImportOptions } from '../operations/importCsv';
import { ProblemRow } from './ProblemRow';
import { ProblemsSheet } from './ProblemsSheet';

const MAX_INLINE_COUNT = 3;

interface ProblemsGroupProps {
  plan: CheckedPlan;
  control: Control<ImportOptions>;
  showsError: boolean;
}

/** Renders nothing if the plan has no problem. */
export function ProblemsGroup({ plan, control, showsError }: ProblemsGroupProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const firstRowIndexes = plan.problemRowIndexes.slice(0, MAX_INLINE_COUNT + 1);
  const firstProblems = [
    ...listHeaderProblems(plan),
    ...firstRowIndexes.flatMap(rowIndex => listRowProblems(plan, rowIndex)),
  ];
  if (firstProblems.length === 0) return null;

  return (
    <>
      <Group header={t('csv.problems.title')} footer={t('csv.problems.advice')}>
        {firstProblems.slice(0, MAX_INLINE_COUNT).map((problem, index) => (
          <ProblemRow key={index} problem={problem} encoding={plan.table.format.encoding} />
        ))}
        {firstProblems.length > MAX_INLINE_COUNT && (
          <ActionRow
            icon="format-list-bulleted"
            label={t('csv.problems.showAll')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {plan.problemRowIndexes.length > 0 && (
          <SkipRow plan={plan} control={control} showsError={showsError} />
        )}
      </Group>
      {isSheetOpen && <ProblemsSheet plan={plan} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function SkipRow({ plan, control, showsError }: ProblemsGroupProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'skipsProblemRows' });

  if (countValidRows(plan) === 0) {
    return (
      <GroupContent>
        <InlineError message={t('csv.problems.noValidRows')} />
      </GroupContent>
    );
  }
  return (
    <SwitchRow
      title={t('csv.problems.skipRows', { count: plan.problemRowIndexes.length })}
      value={field.value}
      error={showsError && !field.value ? t('csv.problems.unresolved') : undefined}
      onChange={field.onChange}
    />
  );
}
