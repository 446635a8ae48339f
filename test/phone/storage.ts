import { createTestSql } from '../support/sqlite';

/** react-native-mmkv. Damage shows only as entries gone from `files`. */
export function createMmkv() {
  const files = new Map();
  const full = new Set();
  const createMMKV = jest.fn(({ id }) => {
    if (!files.has(id)) files.set(id, new Map());
    const get = key => files.get(id).get(key);
    return {
      contains: key => files.get(id).has(key),
      getString: get,
      getNumber: get,
      set(key, value) {
        if (full.has(id)) throw new Error(`Failed to set value for "${key}"!`);
        files.get(id).set(key, value);
      },
    };
  });
  return { files, full, library: { createMMKV } };
}

/** op-sqlite, on real SQLite. */
export function createOpSqlite() {
  const disk = createTestSql();
  const openAsync = jest.fn(async options => {
    if ('location' in options && typeof options.location !== 'string') {
      throw new Error('Value is undefined, expected a String');
    }
    const database = await disk.open(options.name);
    return {
      execute: async (sql, params) => ({
        rows: await database.query(sql, params),
      }),
      async executeBatch(statements) {
        await new Promise(resolve => setImmediate(resolve));
        if (statements.length === 0)
          throw new Error('No SQL commands provided');
        await database.transaction(statements);
      },
    };
  });
  return { openAsync };
}
