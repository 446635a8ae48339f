import type { LogEntry } from '../../model/logEntry';
import type { SqlDatabase, SqlStatement } from '../../services/types';
import { indexEntry, REQUEST_SCRUB, scrubIndex } from './trigrams';

const RUN_FIELDS = [
  'id',
  'buttonId',
  'buttonLabel',
  'hostId',
  'hostName',
  'startedAt',
  'durationMs',
  'status',
  'exitCode',
  'errorMessage',
] as const;
const RUN_COLUMNS = RUN_FIELDS.join(', ');
const SEQ_OF_ID = '(SELECT seq FROM runs WHERE id = ?)';
const DELETE_DRAFT = 'DELETE FROM drafts WHERE id = ?';

/** Sorts after every ISO date. */
const END_OF_TIME = 'Z';

/** Few enough that a tap's draft never waits long for its turn. */
const DELETE_STEP_RUNS = 50;

/** Records a run in progress. The next launch logs it if the app is killed. */
export async function saveDraft(
  db: SqlDatabase,
  entry: LogEntry,
): Promise<void> {
  await db.query('INSERT OR REPLACE INTO drafts (id, entry) VALUES (?, ?)', [
    entry.id,
    JSON.stringify(entry),
  ]);
}

export async function deleteDraft(db: SqlDatabase, id: string): Promise<void> {
  await db.query(DELETE_DRAFT, [id]);
}

/** Moves every draft into the log. A run that has already ended stays as it is. */
export async function recoverDrafts(db: SqlDatabase): Promise<void> {
  const drafts = await db.query<{
    id: string;
    entry: string;
    hasEnded: number;
  }>('SELECT id, entry, id IN (SELECT id FROM runs) AS hasEnded FROM drafts');
  for (const { id, entry, hasEnded } of drafts) {
    if (hasEnded) await deleteDraft(db, id);
    else await saveEntry(db, JSON.parse(entry) as LogEntry);
  }
}

/** Adds the entry, or replaces the one with its id, and removes its draft. */
export function saveEntry(db: SqlDatabase, entry: LogEntry): Promise<void> {
  return db.transaction([
    [
      `INSERT OR REPLACE INTO runs (seq, ${RUN_COLUMNS})
       VALUES (${SEQ_OF_ID}${', ?'.repeat(RUN_FIELDS.length)})`,
      [entry.id, ...RUN_FIELDS.map(field => entry[field])],
    ],
    [
      `INSERT OR REPLACE INTO texts (seq, command, output)
       VALUES (${SEQ_OF_ID}, ?, ?)`,
      [entry.id, entry.command, entry.output],
    ],
    indexEntry(entry),
    [DELETE_DRAFT, [entry.id]],
  ]);
}

export async function readEntry(
  db: SqlDatabase,
  id: string,
): Promise<LogEntry | null> {
  const [entry] = await db.query<LogEntry>(
    `SELECT ${RUN_COLUMNS}, command, output
     FROM runs JOIN texts USING (seq) WHERE id = ?`,
    [id],
  );
  return entry ?? null;
}

/** Counts the runs that started before an ISO time, or all of them. */
export async function countEntries(
  db: SqlDatabase,
  before: string = END_OF_TIME,
): Promise<number> {
  const [row] = await db.query<{ count: number }>(
    'SELECT count(*) AS count FROM runs WHERE startedAt < ?',
    [before],
  );
  return row?.count ?? 0;
}

/**
 * Deletes the runs that started before an ISO time, and leaves no trace of
 * their text. `onUnlisted` comes once no query finds them, ahead of the slower
 * erasing.
 */
export async function deleteEntries(
  db: SqlDatabase,
  before: string,
  onUnlisted?: () => void,
): Promise<void> {
  for (;;) {
    const runs = await db.query<{ seq: number }>(
      `SELECT seq FROM runs WHERE startedAt < ?
       ORDER BY startedAt LIMIT ${DELETE_STEP_RUNS}`,
      [before],
    );
    if (runs.length === 0) break;
    const seqs = JSON.stringify(runs.map(run => run.seq));
    await db.transaction([
      ...['runs', 'texts', 'trigrams'].map((table): SqlStatement => [
        `DELETE FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?))`,
        [seqs],
      ]),
      REQUEST_SCRUB,
    ]);
  }
  onUnlisted?.();
  // Even with nothing to delete: the app may have been killed at this point.
  await scrubIndex(db);
  await db.query('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Deletes every finished run, and leaves no trace of their text. */
export async function clearEntries(db: SqlDatabase): Promise<void> {
  // The freed pages are cut off the file, so they need no overwriting. That
  // would take a journal as large as the log, on a disk that may be full.
  await db.query('PRAGMA secure_delete = FAST');
  try {
    await db.transaction([
      ['DELETE FROM runs'],
      ['DELETE FROM texts'],
      ["INSERT INTO trigrams (trigrams) VALUES ('delete-all')"],
    ]);
  } finally {
    await db.query('PRAGMA secure_delete = ON');
  }
  await db.query('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** The hosts that have runs, deleted ones too, each by its newest name. */
export async function listLogHosts(
  db: SqlDatabase,
): Promise<{ id: string; name: string }[]> {
  const hosts = await db.query<{ id: string; name: string }>(
    `SELECT hostId AS id, (
       SELECT hostName FROM runs WHERE hostId = hosts.hostId
       ORDER BY startedAt DESC, seq DESC LIMIT 1
     ) AS name
     FROM (SELECT DISTINCT hostId FROM runs WHERE hostId IS NOT NULL) AS hosts`,
  );
  return hosts.sort((a, b) => a.name.localeCompare(b.name));
}
