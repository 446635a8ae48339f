import { openAsync } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import type { SqlService, SqlValue } from '../types';

export const sql: SqlService = {
  async open(name) {
    // Both folders are kept out of backups: on iOS this one under Library, by
    // AppDelegate.swift, and on Android the default, by the backup rules.
    const database = await openAsync(
      Platform.OS === 'ios'
        ? { name, location: 'Application Support/Log' }
        : { name },
    );

    // op-sqlite starts a batch a tick late, so a later query would overtake it.
    let last: Promise<unknown> = Promise.resolve();
    function inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
      const result = last.then(call, call);
      last = result;
      return result;
    }

    return {
      async query<Row>(text: string, params?: SqlValue[]) {
        const { rows } = await inTurn(() => database.execute(text, params));
        return rows as Row[];
      },

      async transaction(statements) {
        // An empty batch is an error to op-sqlite.
        if (statements.length === 0) return;
        await inTurn(() =>
          database.executeBatch(
            statements.map(([text, params = []]) => [text, params]),
          ),
        );
      },
    };
  },
};
