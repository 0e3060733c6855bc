export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs exactly one statement. Rows are keyed by column name, in no particular column order. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
}

export interface Sqlite {
  /** Opens the app's database file, creating it if needed. Repeated calls share one connection. */
  open(): Promise<SqlConnection>;
}
