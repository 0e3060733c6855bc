import { normalizeSearchText } from '../domain/text';
import type { Executor } from './database';
import { sql } from './sql';

/** Returns tags that contain `query`: prefix matches first, then the most used. */
export async function listMatchingTags(
  executor: Executor,
  query: string,
  limit: number,
): Promise<string[]> {
  const term = normalizeSearchText(query).trim();
  const rows = await executor.execute<{ name: string }>(
    sql`SELECT name FROM tag WHERE instr(search_text, ${term}) > 0
      ORDER BY instr(search_text, ${term}) > 1, use_count DESC, tag_key LIMIT ${limit}`,
  );
  return rows.map(row => row.name);
}
