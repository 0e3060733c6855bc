import type { UpcomingDate, UpcomingRange } from '../domain/upcoming';
import { type Executor, selectCount } from './database';
import { IS_ITEM_ACTIVE } from './lists/filterSql';
import { COVER_PHOTO_ID } from './lists/itemListRepository';
import { type Sql, sql } from './sql';

type UpcomingRow = Omit<UpcomingDate, 'value'> & { day: string; offsetsJson: string };

function buildRangeSql({ firstDay, lastDay }: UpcomingRange): Sql {
  return sql`value_day BETWEEN ${firstDay} AND ${lastDay} AND value_list IS NOT NULL
    AND ${IS_ITEM_ACTIVE}`;
}

export function countAlertDates(executor: Executor, range: UpcomingRange): Promise<number> {
  return selectCount(
    executor,
    sql`SELECT COUNT(*) AS count FROM field_value WHERE ${buildRangeSql(range)}`,
  );
}

export async function listAlertDates(
  executor: Executor,
  range: UpcomingRange,
  limit: number,
): Promise<UpcomingDate[]> {
  const direction = range.isDescending ? sql`DESC` : sql`ASC`;
  const rows = await executor.execute<UpcomingRow>(
    sql`SELECT item.uuid AS itemId, title AS itemTitle, category.uuid AS categoryId,
        ${COVER_PHOTO_ID} AS coverPhotoId, field.uuid AS fieldId, label AS fieldLabel,
        value_day AS day, value_list AS offsetsJson
      FROM field_value
      CROSS JOIN item ON item.id = item_id
      CROSS JOIN field ON field.id = field_id
      CROSS JOIN category ON category.id = item.category_id
      WHERE ${buildRangeSql(range)}
      ORDER BY value_day ${direction}, item_id ${direction}, field_id ${direction} LIMIT ${limit}`,
  );
  return rows.map(({ day, offsetsJson, ...row }) => ({
    ...row,
    value: { type: 'alertDate', day, offsetsDays: JSON.parse(offsetsJson) },
  }));
}
