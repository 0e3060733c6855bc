import { countItems } from '../../src/db/lists/itemListRepository';
import { sql } from '../../src/db/sql';
import { decodeValue, VALUE_TUPLE } from '../../src/db/valueColumns';
import { getCategoryById } from '../../src/domain/category';
import type { ItemRecord } from '../../src/domain/item';
import { getTagKey } from '../../src/domain/tags';
import { normalizeSearchText } from '../../src/domain/text';
import { getMatchKey, getSortKey } from '../../src/domain/valueKeys';
import { getCurrentValue, listTexts } from '../conditions/evaluateFilter';
import type { TestContext } from '../createTestContext';
import { listActiveItems, type StoredState } from './step';

/** In field order, so the first is the title. */
function listCurrentValues({ categories }: StoredState, item: ItemRecord) {
  const category = getCategoryById(categories, item.categoryId);
  return category.fields.flatMap(field => {
    const value = getCurrentValue(category, field, item);
    return value && value.type !== 'photo' ? [{ itemId: item.id, field, value }] : [];
  });
}

function listAllCurrentValues(state: StoredState) {
  return state.items.flatMap(item => listCurrentValues(state, item));
}

export async function assertCurrentValues({ database }: TestContext, state: StoredState) {
  const rows = await database.execute<{ valueJson: string }>(
    sql`SELECT item.uuid AS itemId, sort_key AS sortKey, match_key AS matchKey,
        ${VALUE_TUPLE} AS valueJson
      FROM current_value JOIN item ON item.id = item_id JOIN field ON field.id = field_id
      ORDER BY item.id, field.sort_order`,
  );

  expect(rows.map(({ valueJson, ...row }) => ({ ...row, ...decodeValue(valueJson) }))).toEqual(
    listAllCurrentValues(state).map(({ itemId, field, value }) => ({
      itemId,
      fieldId: field.id,
      value,
      sortKey: 'isOn' in value && !value.isOn ? null : getSortKey(field, value),
      matchKey: getMatchKey(value),
    })),
  );
}

function sortLines(text: string): string[] {
  return text.split('\n').sort();
}

/** Covers the search text and the derived columns of the item table. */
export async function assertItemRows({ database }: TestContext, state: StoredState) {
  const rows = await database.execute<{ text: string; digits: string }>(
    sql`SELECT title, alert_day AS alertDay, tag_keys AS tagKeys, search_text AS text,
        phone_digits AS digits
      FROM item JOIN item_search ON item_id = item.id ORDER BY item.id`,
  );

  const expectedRows = state.items.map(item => {
    const values = listCurrentValues(state, item).map(({ value }) => value);
    const texts = values.flatMap(listTexts);
    const phoneValues = values.filter(value => value.type === 'phone');
    const alertDays = values.flatMap(value => (value.type === 'alertDate' ? value.day : []));
    const tags = values.flatMap(value => (value.type === 'tags' ? value.tags : []));
    return {
      title: texts[0],
      tagKeys: JSON.stringify([...new Set(tags.map(getTagKey))].sort()),
      alertDay: alertDays.sort()[0] ?? null,
      text: sortLines(normalizeSearchText(texts.join('\n'))),
      digits: sortLines(phoneValues.map(getMatchKey).join('\n')),
    };
  });
  expect(
    rows.map(row => ({ ...row, text: sortLines(row.text), digits: sortLines(row.digits) })),
  ).toEqual(expectedRows);
  expect(await countItems(database, { kind: 'all' })).toBe(listActiveItems(state).length);
}

export async function assertTagCounts({ database }: TestContext, state: StoredState) {
  const rows = await database.execute<{ key: string; count: number }>(
    sql`SELECT tag_key AS key, use_count AS count FROM tag`,
  );

  const expectedCounts: Record<string, number> = {};
  for (const { value } of listAllCurrentValues(state)) {
    for (const key of value.type === 'tags' ? value.tags.map(getTagKey) : []) {
      expectedCounts[key] = (expectedCounts[key] ?? 0) + 1;
    }
  }
  expect(Object.fromEntries(rows.map(row => [row.key, row.count]))).toEqual(expectedCounts);
}
