import type { CheckedPlan } from '../../../domain/csv/plan/checkPlan';
import type { ImportPlan } from '../../../domain/csv/plan/importPlan';

export interface PlanEditorProps {
  plan: CheckedPlan;
  onChange: (plan: ImportPlan) => Promise<void>;
}
