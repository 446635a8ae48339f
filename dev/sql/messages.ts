import type { SqlStatement } from '../../src/services/types';

export type SqlRequest =
  | { type: 'open'; file: string }
  | { type: 'query'; file: string; statement: SqlStatement }
  | { type: 'transaction'; file: string; statements: SqlStatement[] }
  | { type: 'erase' };

/** The worker answers each request once, in the order asked. */
export type SqlReply = { value: unknown } | { error: string };
