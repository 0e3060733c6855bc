import { Buffer } from 'node:buffer';

import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { SqlRow, SqlValue } from '../../src/services/sqlite';

type Pointer = number;

/** SQLite's C functions. The module's JavaScript wrappers would dominate the benchmark's timings. */
interface SqliteExports {
  sqlite3_prepare_v2(
    database: Pointer,
    sql: Pointer,
    byteCount: number,
    statementOutput: Pointer,
    tailOutput: Pointer,
  ): number;
  sqlite3_bind_parameter_count(statement: Pointer): number;
  sqlite3_bind_null(statement: Pointer, position: number): number;
  sqlite3_bind_int(statement: Pointer, position: number, value: number): number;
  sqlite3_bind_int64(statement: Pointer, position: number, value: bigint): number;
  sqlite3_bind_double(statement: Pointer, position: number, value: number): number;
  sqlite3_bind_text(
    statement: Pointer,
    position: number,
    text: Pointer,
    byteCount: number,
    destructor: Pointer,
  ): number;
  sqlite3_step(statement: Pointer): number;
  sqlite3_column_count(statement: Pointer): number;
  sqlite3_column_name(statement: Pointer, index: number): Pointer;
  sqlite3_column_type(statement: Pointer, index: number): number;
  sqlite3_column_double(statement: Pointer, index: number): number;
  sqlite3_column_text(statement: Pointer, index: number): Pointer;
  sqlite3_finalize(statement: Pointer): number;
  sqlite3_errmsg(database: Pointer): Pointer;
}

/** As a byte count, makes SQLite read up to the first NUL. The phone also truncates text there. */
const NUL_TERMINATED = -1;
const POINTER_SIZE = 4;

/** Prepares, runs and finalizes one statement per call. The phone's library caches none either. */
export class StatementRunner {
  private readonly module: Sqlite3Static;
  private readonly api: SqliteExports;
  private readonly database: Pointer;
  private heap: Buffer = Buffer.alloc(0);

  constructor(module: Sqlite3Static, database: Pointer) {
    this.module = module;
    this.api = module.wasm.exports;
    this.database = database;
  }

  runStatement(sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    const { statement, remainingSql } = this.prepareStatement(sql);
    // One allocation holds every text parameter, each followed by a NUL.
    const texts = this.allocateText(
      parameters.filter(value => typeof value === 'string').join('\0'),
    );
    try {
      if (statement === 0 || remainingSql.trim() !== '') {
        throw new Error(`Expected exactly one statement: ${sql}`);
      }
      this.bindParameters(statement, parameters, texts);
      return this.readRows(statement);
    } finally {
      this.api.sqlite3_finalize(statement);
      this.module.wasm.dealloc(texts);
    }
  }

  private prepareStatement(sql: string): { statement: Pointer; remainingSql: string } {
    const { wasm } = this.module;
    const sqlText = this.allocateText(sql);
    const statementOutput = wasm.alloc(2 * POINTER_SIZE);
    const tailOutput = statementOutput + POINTER_SIZE;
    try {
      this.checkResultCode(
        this.api.sqlite3_prepare_v2(
          this.database,
          sqlText,
          NUL_TERMINATED,
          statementOutput,
          tailOutput,
        ),
      );
      return {
        statement: wasm.peekPtr(statementOutput),
        remainingSql: this.readText(wasm.peekPtr(tailOutput)),
      };
    } finally {
      wasm.dealloc(statementOutput);
      wasm.dealloc(sqlText);
    }
  }

  private bindParameters(
    statement: Pointer,
    parameters: readonly SqlValue[],
    texts: Pointer,
  ): void {
    const expectedCount = this.api.sqlite3_bind_parameter_count(statement);
    if (parameters.length !== expectedCount) {
      throw new Error(`Expected ${expectedCount} parameters, received ${parameters.length}`);
    }
    let text = texts;
    parameters.forEach((value, index) => {
      this.checkResultCode(this.bindValue(statement, index + 1, value, text));
      if (typeof value === 'string') text += Buffer.byteLength(value) + 1;
    });
  }

  /** If `value` is a string, `text` points to its bytes. */
  private bindValue(statement: Pointer, position: number, value: unknown, text: Pointer): number {
    if (value === null) return this.api.sqlite3_bind_null(statement, position);
    if (typeof value === 'string') {
      const { SQLITE_STATIC } = this.module.capi;
      return this.api.sqlite3_bind_text(statement, position, text, NUL_TERMINATED, SQLITE_STATIC);
    }
    if (typeof value !== 'number' || Number.isNaN(value)) {
      throw new Error(`Parameter ${position} must be a string, a number or null: ${String(value)}`);
    }
    if (value === (value | 0)) return this.api.sqlite3_bind_int(statement, position, value);
    return Number.isInteger(value) && Math.abs(value) < 2 ** 63
      ? this.api.sqlite3_bind_int64(statement, position, BigInt(value))
      : this.api.sqlite3_bind_double(statement, position, value);
  }

  private readRows(statement: Pointer): SqlRow[] {
    const { SQLITE_ROW, SQLITE_DONE } = this.module.capi;
    const columns = this.listColumns(statement);
    const rows: SqlRow[] = [];
    let resultCode = this.api.sqlite3_step(statement);
    while (resultCode === SQLITE_ROW) {
      const row: SqlRow = {};
      for (const { name, index } of columns) row[name] = this.readValue(statement, index);
      rows.push(row);
      resultCode = this.api.sqlite3_step(statement);
    }
    if (resultCode !== SQLITE_DONE) this.checkResultCode(resultCode);
    return rows;
  }

  /** Lists the columns in reverse, so that code that relies on their order fails as on a phone. */
  private listColumns(statement: Pointer): { name: string; index: number }[] {
    const columns: { name: string; index: number }[] = [];
    for (let index = this.api.sqlite3_column_count(statement) - 1; index >= 0; index--) {
      const name = this.readText(this.api.sqlite3_column_name(statement, index));
      if (columns.some(column => column.name === name)) {
        throw new Error(`Duplicate result column name: ${name}`);
      }
      columns.push({ name, index });
    }
    return columns;
  }

  private readValue(statement: Pointer, index: number): SqlValue {
    const { capi } = this.module;
    switch (this.api.sqlite3_column_type(statement, index)) {
      case capi.SQLITE_NULL:
        return null;
      case capi.SQLITE_TEXT:
        return this.readText(this.api.sqlite3_column_text(statement, index));
      case capi.SQLITE_BLOB:
        throw new Error(`Result column ${index} is a BLOB, which SqlValue cannot hold`);
      default:
        return this.api.sqlite3_column_double(statement, index);
    }
  }

  /** Like the phone's errors, the thrown error has a message and no result code. */
  private checkResultCode(resultCode: number): void {
    if (resultCode === this.module.capi.SQLITE_OK) return;
    const message = this.readText(this.api.sqlite3_errmsg(this.database));
    throw new Error(`[NativeNitroSQLiteException][SqlExecutionError] ${message}`);
  }

  private allocateText(text: string): Pointer {
    const byteCount = Buffer.byteLength(text);
    const pointer = this.module.wasm.alloc(byteCount + 1);
    const heap = this.getHeap();
    heap.write(text, pointer, byteCount);
    heap[pointer + byteCount] = 0;
    return pointer;
  }

  private readText(pointer: Pointer): string {
    const heap = this.getHeap();
    let end = pointer;
    while (heap[end] !== 0) end++;
    return heap.toString('utf8', pointer, end);
  }

  /** Growth of the WebAssembly memory detaches the previous view, whose length becomes 0. */
  private getHeap(): Buffer {
    if (this.heap.length === 0) this.heap = Buffer.from(this.module.wasm.heap8u().buffer);
    return this.heap;
  }
}
