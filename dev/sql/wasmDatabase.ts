import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlDatabase, SqlValue } from '../../src/services/types';

/** Puts a newly opened sqlite-wasm database behind the app's interface. */
export function wrapWasmDatabase(db: Database): SqlDatabase {
  // This build has no shared memory, so WAL works only under an exclusive lock.
  db.exec('PRAGMA locking_mode = EXCLUSIVE');

  // The library's rows have no prototype, and it refuses an empty list to bind.
  const run = (sql: string, params: SqlValue[] = []): unknown[] =>
    db
      .selectObjects(sql, params.length > 0 ? params : undefined)
      .map(row => ({ ...row }));

  return {
    query: <Row>(sql: string, params?: SqlValue[]) =>
      new Promise<Row[]>(resolve => resolve(run(sql, params) as Row[])),
    transaction: statements =>
      new Promise(resolve => {
        db.transaction(() => statements.forEach(each => run(...each)));
        resolve();
      }),
  };
}
