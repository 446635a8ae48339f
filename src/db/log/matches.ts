import type { LogRow } from '../../model/logEntry';
import { foldCase, otherCases } from '../../model/search';
import type { SqlDatabase } from '../../services/types';
import { CONTEXT_CHARACTERS, excerptOf } from './excerpt';

export interface Match {
  seq: number;
  row: LogRow;
}

type Found = Omit<LogRow, 'excerpt'> & { seq: number; context: string };

export const NEWEST_FIRST = 'ORDER BY startedAt DESC, seq DESC';

/** Few enough that a tap's draft never waits long for its turn. */
const STEP_RUNS = 64;

/**
 * SQL for the text around a run's match: empty if the match is in the label or
 * host name alone, and null if there is none. Its parameters start at ?2.
 */
function contextOf(needle: string): [sql: string, params: string[]] {
  if (needle === '') return ["''", []];
  // SQLite's lower() knows only ASCII, so other letters are folded one by one.
  const others = otherCases(needle).filter(other => other > '\x7f');
  const find = (column: string): string => {
    const folded = others.reduce(
      (sql, _, index) =>
        `replace(${sql}, ?${2 * index + 3}, ?${2 * index + 4})`,
      `lower(${column})`,
    );
    return `instr(${folded}, ?2)`;
  };
  // OFFSET keeps SQLite from flattening the subquery and searching twice.
  const around = (column: string): string => `(
    SELECT substr(${column}, max(1, at - ${CONTEXT_CHARACTERS}),
      min(at - 1, ${CONTEXT_CHARACTERS}) + length(?2) + ${CONTEXT_CHARACTERS})
    FROM (SELECT ${find(column)} AS at LIMIT 1 OFFSET 0) WHERE at > 0)`;
  return [
    `(SELECT coalesce(${around('output')}, ${around('command')},
        CASE WHEN ${find('buttonLabel')} OR ${find('hostName')} THEN '' END)
      FROM texts WHERE texts.seq = runs.seq)`,
    [needle, ...others.flatMap(other => [other, foldCase(other)])],
  ];
}

/** Reads runs, given newest first, until at least `wanted` of them hold `needle`. */
export async function findMatches(
  db: SqlDatabase,
  seqs: number[],
  needle: string,
  wanted: number,
): Promise<Match[]> {
  const [contextSql, params] = contextOf(needle);
  const matches: Match[] = [];
  for (
    let at = 0;
    at < seqs.length && matches.length < wanted;
    at += STEP_RUNS
  ) {
    const found = await db.query<Found>(
      `WITH searched AS MATERIALIZED (
         SELECT seq, runs.id, buttonLabel, hostName, startedAt, durationMs,
           status, ${contextSql} AS context
         FROM json_each(?1) AS list CROSS JOIN runs ON seq = list.value
       )
       SELECT * FROM searched WHERE context IS NOT NULL ${NEWEST_FIRST}`,
      [JSON.stringify(seqs.slice(at, at + STEP_RUNS)), ...params],
    );
    for (const { seq, context, ...run } of found) {
      matches.push({
        seq,
        row: { ...run, excerpt: excerptOf(context, needle) },
      });
    }
  }
  return matches;
}
