import { useTranslation } from 'react-i18next';

import { SelectRow } from '../../../components/lists/SelectRow';
import { getTitleField } from '../../../domain/category';
import { assignField, isTitleMapping } from '../../../domain/csv/plan/importPlan';
import { listExamples } from '../../../domain/csv/plan/sampleCells';
import { buildExcerpt } from '../../../domain/snippet';
import type { PlanEditorProps } from './planEditorProps';

export function TitleColumnRow({ plan, onChange }: PlanEditorProps) {
  const { t } = useTranslation();
  const { columns } = plan.table;

  async function handleChange(index: number) {
    const column = columns[index];
    if (column) await onChange(assignField(plan, column, getTitleField(plan.baseCategory)));
  }

  return (
    <SelectRow
      title={t('csv.target.titleColumn')}
      options={columns.map(({ label, cells }, value) => ({
        value,
        label,
        subtitle: buildExcerpt(listExamples(cells).join(' · ')),
      }))}
      value={plan.mappings.findIndex(mapping => isTitleMapping(plan, mapping))}
      onChange={handleChange}
    />
  );
}
