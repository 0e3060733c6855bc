import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../../components/screens/FormScreen';
import { Sheet } from '../../../../components/screens/Sheet';
import { useSheet } from '../../../../components/screens/useSheet';
import type { Condition } from '../../../../domain/condition';
import { DEFAULT_SORT } from '../../../../domain/itemQuery';
import { useConditionForm } from '../../hooks/useConditionForm';
import { MatchPreview } from '../MatchPreview';
import { OperandGroup } from './OperandGroup';
import { OperatorChips } from './OperatorChips';
import { SubjectGroup } from './SubjectGroup';

interface ConditionSheetProps {
  /** Undefined for a new condition. */
  initialCondition: Condition | undefined;
  defaultCategoryId: string | null;
  onDone: (condition: Condition) => void;
  onClose: () => void;
}

export function ConditionSheet({
  initialCondition,
  defaultCategoryId,
  onDone,
  onClose,
}: ConditionSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const form = useConditionForm(initialCondition, defaultCategoryId);

  function handleDone() {
    form.submitForm(condition => {
      onDone(condition);
      sheet.close();
    });
  }

  return (
    <Sheet
      sheet={sheet}
      title={t(initialCondition ? 'tabs.condition.editTitle' : 'tabs.condition.newTitle')}
      isDirty={form.isDirty}
      onDone={handleDone}
    >
      <FormScreen submitCount={sheet.submitCount}>
        <SubjectGroup form={form} />
        <OperatorChips form={form} />
        <OperandGroup key={form.draft.field?.id} form={form} />
        {form.condition && (
          <MatchPreview
            tab={{ matchMode: 'all', conditions: [form.condition], sort: DEFAULT_SORT }}
          />
        )}
      </FormScreen>
    </Sheet>
  );
}
