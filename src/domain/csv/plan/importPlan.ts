import { type Category, getTitleField } from '../../category';
import type { Field } from '../../field';
import { MAX_FIELD_COUNT, MAX_TITLE_LENGTH } from '../../limits';
import { validateRequiredText } from '../../validation';
import type { Notation } from '../cells/notation';
import type { CsvColumn } from '../file/columns';
import type { CsvTable } from '../file/parseTable';
import type { FieldDefaults } from './columnField';
import { hasHint } from './headerHints';
import { matchFields } from './matchFields';
import { computeShare, sampleCells } from './sampleCells';
import { suggestField } from './suggestField';

export interface ColumnMapping {
  column: CsvColumn;
  /** A field of the base category or a new one. Null leaves the column out. */
  field: Field | null;
  /** The new field that the column goes to when it has no other. */
  suggestedField: Field;
  /** The user's answer, if the column's cells are ambiguous. */
  chosenNotation?: Notation;
}

interface ImportTarget {
  /** The stored category, or a new one that has only its title field. */
  baseCategory: Category;
  isNewCategory: boolean;
}

/** Where each column of a table goes. Exactly one column goes to the title field. */
export interface ImportPlan extends ImportTarget {
  table: CsvTable;
  defaults: FieldDefaults;
  mappings: ColumnMapping[];
}

export function isTitleMapping(
  { baseCategory }: ImportTarget,
  { field }: Pick<ColumnMapping, 'field'>,
): boolean {
  return field?.id === getTitleField(baseCategory).id;
}

export function isNewField({ baseCategory }: ImportTarget, field: Field): boolean {
  return !baseCategory.fields.some(({ id }) => id === field.id);
}

export function canAddField(plan: ImportPlan): boolean {
  const newMappings = plan.mappings.filter(({ field }) => field && isNewField(plan, field));
  return plan.baseCategory.fields.length + newMappings.length < MAX_FIELD_COUNT;
}

/** A title is present in every row, named like a title, textual and distinct, in that order. */
function scoreTitleColumn({ column: { label, cells }, suggestedField }: ColumnMapping): number {
  const texts = sampleCells(cells);
  const isTextual = ['text', 'dropdown'].includes(suggestedField.type);
  return (
    6 * computeShare(texts, text => validateRequiredText(text, MAX_TITLE_LENGTH) === null) +
    4 * Number(hasHint(label, 'title')) +
    2 * Number(isTextual && !hasHint(label, 'identifier')) +
    Number(hasHint(label, 'description')) +
    new Set(texts).size / texts.length
  );
}

/** Prefers a column that matches no other field. */
function suggestTitleMapping(mappings: readonly ColumnMapping[]): ColumnMapping {
  const unmatchedMappings = mappings.filter(({ field }) => field === null);
  return (unmatchedMappings.length > 0 ? unmatchedMappings : mappings)
    .map(mapping => ({ mapping, score: scoreTitleColumn(mapping) }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).mapping;
}

/** Maps columns to fields by label. The others become new fields, as far as the limit allows. */
export function createPlan(
  table: CsvTable,
  target: ImportTarget,
  defaults: FieldDefaults,
): ImportPlan {
  const { baseCategory, isNewCategory } = target;
  const matches = isNewCategory ? null : matchFields(table.columns, baseCategory);
  const mappings = table.columns.map<ColumnMapping>(column => ({
    column,
    field: matches?.get(column) ?? null,
    suggestedField: suggestField(column, defaults),
  }));
  if (!mappings.some(mapping => isTitleMapping(target, mapping))) {
    suggestTitleMapping(mappings).field = getTitleField(baseCategory);
  }
  const freeFieldCount = MAX_FIELD_COUNT - baseCategory.fields.length;
  for (const mapping of mappings.filter(({ field }) => field === null).slice(0, freeFieldCount)) {
    mapping.field = mapping.suggestedField;
  }
  return { ...target, table, defaults, mappings };
}

/** The column that had `field` until now becomes a new field. */
export function assignField(plan: ImportPlan, column: CsvColumn, field: Field | null): ImportPlan {
  const mappings = plan.mappings.map(mapping => {
    if (mapping.column === column) {
      return { ...mapping, field };
    }
    const losesField = field !== null && mapping.field?.id === field.id;
    return losesField ? { ...mapping, field: mapping.suggestedField } : mapping;
  });
  return { ...plan, mappings };
}

export function chooseNotation(
  plan: ImportPlan,
  column: CsvColumn,
  chosenNotation: Notation,
): ImportPlan {
  const mappings = plan.mappings.map(mapping =>
    mapping.column === column ? { ...mapping, chosenNotation } : mapping,
  );
  return { ...plan, mappings };
}
