import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Sheet } from '../../../components/screens/Sheet';
import { useScrollProps } from '../../../components/screens/useScrollProps';
import { useSheet } from '../../../components/screens/useSheet';
import type { CheckedPlan } from '../../../domain/csv/plan/checkPlan';
import {
  listHeaderProblems,
  listRowProblems,
  type Problem,
} from '../../../domain/csv/plan/problems';
import { ProblemRow } from './ProblemRow';

export function ProblemsSheet({ plan, onClose }: { plan: CheckedPlan; onClose: () => void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  return (
    <Sheet sheet={sheet} title={t('csv.problems.title')} cancelLabel={t('common.close')}>
      <ProblemList plan={plan} />
    </Sheet>
  );
}

/** Reads a row's problems only when the row is shown. */
function ProblemList({ plan }: { plan: CheckedPlan }) {
  const scrollProps = useScrollProps();

  function renderProblems(problems: readonly Problem[]) {
    return problems.length === 0 ? null : (
      <Group>
        {problems.map((problem, index) => (
          <ProblemRow key={index} problem={problem} encoding={plan.table.format.encoding} />
        ))}
      </Group>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={plan.problemRowIndexes}
      keyExtractor={String}
      ListHeaderComponent={renderProblems(listHeaderProblems(plan))}
      renderItem={({ item: rowIndex }) => renderProblems(listRowProblems(plan, rowIndex))}
    />
  );
}
