import { addDays, type CalendarDay } from '../../domain/calendarDay';
import type { Condition, FieldCondition } from '../../domain/condition';
import type { FieldValue } from '../../domain/fieldValue';
import { getTagKey } from '../../domain/tags';
import { normalizeSearchText, splitSearchTerms } from '../../domain/text';
import { getMatchKey, getPhoneTerm } from '../../domain/valueKeys';
import { buildRowIdSql } from '../rowIds';
import { combineSql, type Sql, sql } from '../sql';
import { computeSignature, isSignatureExact } from './textSignature';

// An id query selects one column, item_id, with one row for each matching item, trashed or not.

/** Scans the first id query, and looks each of its items up in the others. */
export function intersectIdQueries([firstQuery, ...otherQueries]: readonly Sql[]): Sql {
  if (!firstQuery) {
    throw new Error('intersectIdQueries requires at least one query');
  }
  const tests = otherQueries.map(
    query => sql`EXISTS (SELECT 1 FROM (${query}) WHERE item_id = candidate.item_id)`,
  );
  return sql`SELECT item_id FROM (${firstQuery}) AS candidate WHERE ${combineSql('AND', tests)}`;
}

/** Returns the id query of one condition. */
export function buildConditionSql(condition: Condition, today: CalendarDay): Sql {
  switch (condition.operator) {
    case 'inCategory':
      return buildCategorySql(condition.categoryId);
    case 'anyTextContains':
      return condition.categoryId === null
        ? buildSearchSql(condition.value)
        : intersectIdQueries([
            buildCategorySql(condition.categoryId),
            buildSearchSql(condition.value),
          ]);
    default:
      return buildFieldConditionSql(condition, today);
  }
}

function buildCategorySql(categoryId: string): Sql {
  return sql`SELECT id AS item_id FROM item
    WHERE category_id = ${buildRowIdSql('category', categoryId)}`;
}

function buildSearchSql(query: string): Sql {
  const termTests = splitSearchTerms(query).map(term => {
    const { characterBits, pairBits } = computeSignature(term);
    const hasCharacters = sql`character_bits & ${characterBits} = ${characterBits}`;
    if (isSignatureExact(term)) return hasCharacters;
    const isInText = sql`${hasCharacters}
      AND pair_bits & ${pairBits} = ${pairBits} AND instr(search_text, ${term})`;
    const phoneTerm = getPhoneTerm(term);
    return phoneTerm === null ? isInText : sql`(${isInText} OR instr(phone_digits, ${phoneTerm}))`;
  });
  return sql`SELECT item_id FROM item_search WHERE ${combineSql('AND', termTests)}`;
}

function buildFieldConditionSql(condition: FieldCondition, today: CalendarDay): Sql {
  // No row for a deleted or retyped field, which makes every query below empty.
  const fromField = sql`FROM field
    WHERE uuid = ${condition.fieldId} AND type = ${condition.fieldType}`;
  const buildValueSql = (test: Sql) => sql`SELECT item_id FROM current_value
    WHERE field_id = (SELECT id ${fromField}) AND ${test}`;

  switch (condition.operator) {
    case 'equals':
      return buildValueSql(
        condition.value.type === 'dropdown'
          ? sql`value_text = ${condition.value.text}`
          : buildComparisonSql(sql`=`, condition.value),
      );
    case 'greaterThan':
    case 'after':
      return buildValueSql(buildComparisonSql(sql`>`, condition.value));
    case 'lessThan':
    case 'before':
      return buildValueSql(buildComparisonSql(sql`<`, condition.value));
    case 'between':
      return buildValueSql(
        combineSql('AND', [
          buildComparisonSql(sql`>=`, condition.value.from),
          buildComparisonSql(sql`<=`, condition.value.to),
        ]),
      );
    case 'withinNextDays':
      return buildValueSql(sql`match_key BETWEEN ${today} AND ${addDays(today, condition.value)}`);
    case 'contains': {
      const text = normalizeSearchText(condition.value);
      const term = condition.fieldType === 'phone' ? (getPhoneTerm(text) ?? text) : text;
      return buildValueSql(sql`instr(match_key, ${term})`);
    }
    case 'hasTag':
      return sql`SELECT item_id FROM item_tag
        WHERE tag_key = ${getTagKey(condition.value)} AND field_id = (SELECT id ${fromField})`;
    case 'isOn':
      return buildValueSql(sql`match_key = 1`);
    case 'isOff':
      return sql`SELECT id AS item_id FROM item WHERE category_id = (SELECT category_id ${fromField})
        AND NOT EXISTS (${buildValueSql(sql`item_id = item.id AND match_key = 1`)})`;
  }
}

function buildComparisonSql(comparator: Sql, operand: FieldValue): Sql {
  const comparison = sql`match_key ${comparator} ${getMatchKey(operand)}`;
  return operand.type === 'amount'
    ? sql`${comparison} AND value_currency = ${operand.currency}`
    : comparison;
}
