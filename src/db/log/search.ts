import type { LogFilter, LogRow } from '../../model/logEntry';
import { foldQuery } from '../../model/search';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../services/types';
import { findMatches, NEWEST_FIRST, type Match } from './matches';
import { selectCandidates } from './trigrams';

/** The last row of a page. */
export interface LogCursor {
  startedAt: string;
  seq: number;
}

const PAGE_ROWS = 50;
/** The extra row tells whether there is another page. */
const WANTED = PAGE_ROWS + 1;

/** Text that this many runs may hold is likely to fill a page from the newest. */
const COMMON_RUNS = 1000;

function conditionsFor(
  filter: LogFilter,
  cursor: LogCursor | null,
): SqlStatement[] {
  const conditions: SqlStatement[] = [];
  if (filter.status === 'success') conditions.push(["status = 'success'"]);
  if (filter.status === 'failed')
    conditions.push(["status IN ('failed', 'timeout')"]);
  if (filter.hostId !== null) conditions.push(['hostId = ?', [filter.hostId]]);
  if (cursor) {
    conditions.push([
      '(startedAt, seq) < (?, ?)',
      [cursor.startedAt, cursor.seq],
    ]);
  }
  return conditions;
}

/** Brings the numbers over as one value: there can be one for every run. */
async function readSeqs(
  db: SqlDatabase,
  select: string,
  params: SqlValue[],
): Promise<number[]> {
  const [row] = await db.query<{ seqs: string }>(
    `SELECT json_group_array(seq) AS seqs FROM (${select})`,
    params,
  );
  return JSON.parse(row?.seqs ?? '[]') as number[];
}

async function findPage(
  db: SqlDatabase,
  needle: string,
  conditions: SqlStatement[],
): Promise<Match[]> {
  const where = conditions.map(([sql]) => sql).join(' AND ') || 'TRUE';
  const whereParams = conditions.flatMap(([, params = []]) => params);
  const listNewest = (limit: number): Promise<number[]> =>
    readSeqs(
      db,
      `SELECT seq FROM runs WHERE ${where} ${NEWEST_FIRST} LIMIT ${limit}`,
      whereParams,
    );
  const listAmong = (select: string, params: SqlValue[]): Promise<number[]> =>
    readSeqs(
      db,
      `SELECT seq FROM (${select}) CROSS JOIN runs USING (seq)
       WHERE ${where} ${NEWEST_FIRST}`,
      [...params, ...whereParams],
    );

  if (needle === '')
    return findMatches(db, await listNewest(WANTED), needle, WANTED);

  const [select, params] = selectCandidates(needle);
  const some = await readSeqs(db, `${select} LIMIT ${COMMON_RUNS}`, params);
  if (some.length < COMMON_RUNS) {
    const all = await listAmong('SELECT value AS seq FROM json_each(?)', [
      JSON.stringify(some),
    ]);
    return findMatches(db, all, needle, WANTED);
  }

  // For common text, reading the newest runs beats sorting every candidate.
  const newest = await listNewest(COMMON_RUNS);
  const matches = await findMatches(db, newest, needle, WANTED);
  if (matches.length >= WANTED || newest.length < COMMON_RUNS) return matches;
  return findMatches(db, await listAmong(select, params), needle, WANTED);
}

/** A page of the log, newest first. Pass `next` back for the page after it. */
export async function searchLog(
  db: SqlDatabase,
  filter: LogFilter,
  cursor: LogCursor | null,
): Promise<{ rows: LogRow[]; next: LogCursor | null }> {
  const matches = await findPage(
    db,
    foldQuery(filter.text),
    conditionsFor(filter, cursor),
  );
  const last = matches.length > PAGE_ROWS ? matches[PAGE_ROWS - 1] : undefined;
  return {
    rows: matches.slice(0, PAGE_ROWS).map(match => match.row),
    next: last ? { startedAt: last.row.startedAt, seq: last.seq } : null,
  };
}
