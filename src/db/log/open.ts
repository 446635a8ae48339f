import type {
  SqlDatabase,
  SqlService,
  SqlStatement,
} from '../../services/types';
import { StoredDataError } from '../errors';
import { recoverDrafts } from './entries';
import { FORMAT_VERSION, SCHEMA } from './schema';

// SQLite's own words, which every driver passes on.
const DAMAGE =
  /not a database|malformed|corrupt|unsupported file format|invalid fts5 file format|vtable constructor failed/i;

/**
 * Only reads, so that a file which is refused stays as it was. It looks at the
 * newest end of each table: a full check would take as long as the log is big.
 */
async function inspect(db: SqlDatabase): Promise<'empty' | 'ready'> {
  const [header] = await db.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = header?.user_version ?? 0;
  if (version > FORMAT_VERSION) throw new StoredDataError('newer');

  const objects = await db.query<{ name: string }>(
    'SELECT name FROM sqlite_schema',
  );
  if (version === 0 && objects.length === 0) return 'empty';
  const names = new Set(objects.map(object => object.name));
  const isWhole = Object.keys(SCHEMA).every(name => names.has(name));
  if (version !== FORMAT_VERSION || !isWhole)
    throw new StoredDataError('damaged');

  await db.query(`SELECT
    (SELECT max(seq) FROM runs),
    (SELECT max(startedAt) FROM runs),
    (SELECT max(seq) FROM texts),
    (SELECT count(json(entry)) FROM drafts),
    (SELECT doc FROM trigramList LIMIT 1)`);
  return 'ready';
}

async function create(db: SqlDatabase): Promise<void> {
  await db.query('PRAGMA page_size = 4096');
  await db.query('PRAGMA auto_vacuum = FULL');
  await db.transaction([
    ...Object.values(SCHEMA).map((sql): SqlStatement => [sql]),
    // Deleting ends with one merge of its own, in short steps.
    ["INSERT INTO trigrams (trigrams, rank) VALUES ('deletemerge', 0)"],
    [`PRAGMA user_version = ${FORMAT_VERSION}`],
  ]);
}

export async function openLog(
  sql: SqlService,
  fileName: string,
): Promise<SqlDatabase> {
  try {
    const db = await sql.open(fileName);
    if ((await inspect(db)) === 'empty') await create(db);
    // With these two a commit outlives the app without waiting for the disk.
    await db.query('PRAGMA journal_mode = WAL');
    await db.query('PRAGMA synchronous = NORMAL');
    // Output can hold secrets, so whatever is deleted is overwritten.
    // SQLite 3.50 can miss the old copy of a row that it moved; 3.55 does not.
    await db.query('PRAGMA secure_delete = ON');
    await recoverDrafts(db);
    return db;
  } catch (error) {
    throw DAMAGE.test(String(error)) ? new StoredDataError('damaged') : error;
  }
}
