import { addDays, type CalendarDay } from '../../domain/calendarDay';
import type { Condition, FieldCondition } from '../../domain/condition';
import type { FieldValue } from '../../domain/fieldValue';
import { getTagKey } from '../../domain/tags';
import { normalizeSearchText, splitSearchTerms } from '../../domain/text';
import { getMatchKey, getPhoneTerm } from '../../domain/valueKeys';
import { combineSql, type Sql, sql } from '../sql';

/** Returns a test of `item`, which the caller has already limited to the condition's category. */
export function buildConditionSql(condition: Condition, today: CalendarDay): Sql {
  switch (condition.operator) {
    case 'inCategory':
      return sql`TRUE`;
    case 'anyTextContains':
      return sql`EXISTS (SELECT 1 FROM item_search
        WHERE item_id = item.id AND ${buildSearchSql(condition.value)})`;
    default:
      return buildFieldConditionSql(condition, today);
  }
}

function buildSearchSql(query: string): Sql {
  const termTests = splitSearchTerms(query).map(term => {
    const phoneTerm = getPhoneTerm(term);
    return phoneTerm === null
      ? sql`instr(search_text, ${term})`
      : sql`(instr(search_text, ${term}) OR instr(phone_digits, ${phoneTerm}))`;
  });
  return combineSql('AND', termTests);
}

function buildFieldConditionSql(condition: FieldCondition, today: CalendarDay): Sql {
  // NULL for a deleted or retyped field, which makes every test below false.
  const fieldRowId = sql`(SELECT id FROM field
    WHERE uuid = ${condition.fieldId} AND type = ${condition.fieldType})`;
  const buildExistsSql = (test: Sql) => sql`EXISTS (SELECT 1 FROM current_value
    WHERE item_id = item.id AND field_id = ${fieldRowId} AND ${test})`;

  switch (condition.operator) {
    case 'equals':
      return buildExistsSql(
        condition.value.type === 'dropdown'
          ? sql`value_text = ${condition.value.text}`
          : buildComparisonSql(sql`=`, condition.value),
      );
    case 'greaterThan':
    case 'after':
      return buildExistsSql(buildComparisonSql(sql`>`, condition.value));
    case 'lessThan':
    case 'before':
      return buildExistsSql(buildComparisonSql(sql`<`, condition.value));
    case 'between':
      return buildExistsSql(
        combineSql('AND', [
          buildComparisonSql(sql`>=`, condition.value.from),
          buildComparisonSql(sql`<=`, condition.value.to),
        ]),
      );
    case 'withinNextDays':
      return buildExistsSql(sql`match_key BETWEEN ${today} AND ${addDays(today, condition.value)}`);
    case 'contains': {
      const text = normalizeSearchText(condition.value);
      const term = condition.fieldType === 'phone' ? (getPhoneTerm(text) ?? text) : text;
      return buildExistsSql(sql`instr(match_key, ${term})`);
    }
    case 'hasTag':
      return sql`EXISTS (SELECT 1 FROM item_tag WHERE item_id = item.id
        AND tag_key = ${getTagKey(condition.value)} AND field_id = ${fieldRowId})`;
    case 'isOn':
      return buildExistsSql(sql`match_key = 1`);
    case 'isOff':
      return sql`(${fieldRowId} IS NOT NULL AND NOT ${buildExistsSql(sql`match_key = 1`)})`;
  }
}

function buildComparisonSql(comparator: Sql, operand: FieldValue): Sql {
  const comparison = sql`match_key ${comparator} ${getMatchKey(operand)}`;
  return operand.type === 'amount'
    ? sql`${comparison} AND value_currency = ${operand.currency}`
    : comparison;
}
