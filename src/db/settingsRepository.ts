import type { Settings } from '../domain/settings';
import type { Executor, Transaction } from './database';
import { insertRows } from './insertRows';
import { sql } from './sql';

export async function readStoredSettings(executor: Executor): Promise<Partial<Settings>> {
  const rows = await executor.execute<{ name: string; value: string }>(
    sql`SELECT name, value FROM setting`,
  );
  return Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.value)]));
}

export function writeSettings(
  transaction: Transaction,
  settings: Partial<Settings>,
): Promise<void> {
  return insertRows(
    transaction,
    {
      table: 'setting',
      columns: ['name', 'value'],
      rows: Object.entries(settings).map(([name, value]) => [name, JSON.stringify(value)]),
    },
    'ON CONFLICT DO UPDATE SET value = excluded.value',
  );
}
