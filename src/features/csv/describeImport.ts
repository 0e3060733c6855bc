import type { TFunction } from 'i18next';

import type { CellIssue } from '../../domain/csv/cells/cell';
import type { Encoding } from '../../domain/csv/file/encodings';
import type { CheckedPlan } from '../../domain/csv/plan/checkPlan';
import { type ColumnMapping, isNewField, isTitleMapping } from '../../domain/csv/plan/importPlan';
import { translateIssue } from '../../i18n/translateIssue';

const SEPARATOR = ' · ';

/** Words the commonest issues as statements, because a cell is not an input that can be retyped. */
export function describeIssue(t: TFunction, issue: CellIssue, encoding: Encoding): string {
  switch (issue.code) {
    case 'undecodable':
      return t('csv.issues.undecodable', { encoding });
    case 'extraCells':
    case 'invalidBoolean':
    case 'invalidOffsets':
    case 'unexpectedUnit':
    case 'required':
    case 'invalidDate':
    case 'invalidNumber':
    case 'invalidCurrency':
      return t(`csv.issues.${issue.code}`);
    default:
      return translateIssue(t, issue);
  }
}

/** Summarizes where a column goes, such as "New field · Number · kg". */
export function describeMapping(t: TFunction, plan: CheckedPlan, mapping: ColumnMapping): string {
  const { column, field } = mapping;
  if (!field) {
    return t('csv.columns.skipped');
  }
  if (isTitleMapping(plan, mapping)) {
    return t('csv.columns.itemTitle');
  }
  const count = plan.checks.find(check => check.column === column)?.newChoices.length ?? 0;
  const parts = isNewField(plan, field)
    ? [
        !plan.isNewCategory && t('csv.columns.newField'),
        t(`fieldTypes.${field.type}`),
        field.type === 'number' && field.options.unit,
        count > 0 && t('categories.summary.choiceCount', { count }),
      ]
    : [
        t('csv.columns.storedField', { label: field.label }),
        count > 0 && t('csv.columns.newChoices', { count }),
      ];
  return parts.filter(Boolean).join(SEPARATOR);
}
