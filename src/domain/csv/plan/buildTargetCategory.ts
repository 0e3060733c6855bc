import type { Category } from '../../category';
import type { Field, FieldType } from '../../field';
import { MAX_CARD_FIELD_COUNT, MAX_LABEL_LENGTH } from '../../limits';
import { getNameKey } from '../../text';
import { findUnusedName } from '../../uniqueText';
import type { ColumnCheck } from './checkColumn';
import type { CheckedPlan } from './checkPlan';
import { hasHint } from './headerHints';
import { isNewField, isTitleMapping } from './importPlan';
import { computeShare, sampleCells } from './sampleCells';

const DESCRIPTIVE_TYPES: FieldType[] = ['text', 'dropdown', 'tags', 'phone', 'email'];
/** In order of precedence. */
const FIGURE_TYPES: FieldType[] = ['amount', 'alertDate', 'date', 'number'];
const CARD_TEXT = /^.{1,40}$/;

function suitsCard({ column }: ColumnCheck): boolean {
  return (
    !hasHint(column.label, 'identifier') &&
    computeShare(sampleCells(column.cells), text => CARD_TEXT.test(text)) > 0.5
  );
}

/** Prefers one field that describes the item, such as its author, and one figure. */
function suggestCardFieldIds(checks: readonly ColumnCheck[], describingDate?: Field): string[] {
  const fields = checks
    .filter(suitsCard)
    .map(check => check.field)
    .filter(({ id }) => id !== describingDate?.id);
  const descriptiveFields = fields.filter(({ type }) => DESCRIPTIVE_TYPES.includes(type));
  if (describingDate) descriptiveFields.unshift(describingDate);
  const figureFields = FIGURE_TYPES.flatMap(type => fields.filter(field => field.type === type));
  return [...descriptiveFields.slice(0, 1), ...figureFields, ...descriptiveFields.slice(1)]
    .slice(0, MAX_CARD_FIELD_COUNT)
    .map(field => field.id);
}

/** In a ledger or a log, many rows share a title and only the date tells them apart. */
function hasRepeatedTitles(plan: CheckedPlan): boolean {
  const titles = plan.checks.find(check => isTitleMapping(plan, check))?.column.cells ?? [];
  return new Set(titles).size < titles.length / 2;
}

/** Chooses a new category's card fields and the date that its statistics use. */
function applySuggestedFlags(
  plan: CheckedPlan,
  fields: readonly Field[],
  newChecks: readonly ColumnCheck[],
): Field[] {
  const statisticsDateField = fields.find(
    ({ type, label }) => type === 'date' && hasHint(label, 'statisticsDate'),
  );
  const describingDate = hasRepeatedTitles(plan) ? statisticsDateField : undefined;
  const cardFieldIds = suggestCardFieldIds(newChecks, describingDate);
  return fields.map(field => {
    const isShownOnCard = cardFieldIds.includes(field.id);
    return field.type === 'date' && field === statisticsDateField
      ? { ...field, isShownOnCard, options: { isStatisticsDate: true } }
      : { ...field, isShownOnCard };
  });
}

function addChoices(field: Field, newChoices: readonly string[]): Field {
  return field.type === 'dropdown'
    ? {
        ...field,
        options: {
          ...field.options,
          choices: [...new Set([...field.options.choices, ...newChoices])],
        },
      }
    : field;
}

/** Numbers a label that is in use. Only one amount counts in totals: a second is often a balance. */
function appendFields(baseFields: readonly Field[], newFields: readonly Field[]): Field[] {
  const fields = [...baseFields];
  const labelKeys = new Set(fields.map(({ label }) => getNameKey(label)));
  for (const field of newFields) {
    const label = findUnusedName(field.label, labelKeys, MAX_LABEL_LENGTH);
    labelKeys.add(getNameKey(label));
    const isInTotals = !fields.some(other => other.type === 'amount' && other.options.isInTotals);
    fields.push(
      field.type === 'amount'
        ? { ...field, label, options: { ...field.options, isInTotals } }
        : { ...field, label },
    );
  }
  return fields;
}

/** Returns the plan's base category with the fields and choices that the import adds. */
export function buildTargetCategory(plan: CheckedPlan): Category {
  const { baseCategory, isNewCategory, checks } = plan;
  const baseFields = baseCategory.fields.map(field => {
    const check = checks.find(candidate => candidate.field.id === field.id);
    if (!check) return field;
    // A new category's only base field is its title, which is named after its column.
    return isNewCategory
      ? { ...field, label: check.column.label }
      : addChoices(field, check.newChoices);
  });
  const newChecks = checks.filter(({ field }) => isNewField(plan, field));
  const newFields = newChecks.map(({ field, newChoices }) => addChoices(field, newChoices));
  const fields = appendFields(baseFields, newFields);
  return {
    ...baseCategory,
    fields: isNewCategory ? applySuggestedFlags(plan, fields, newChecks) : fields,
  };
}
