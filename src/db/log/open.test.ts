import { sampleRun, sampleRuns } from '../../../test/support/sampleRuns';
import { createTestSql } from '../../../test/support/sqlite';
import {
  countEntries,
  deleteDraft,
  clearEntries,
  readEntry,
  saveDraft,
  saveEntry,
} from './entries';
import { openLog } from './open';
import { searchLog } from './search';

let sql, db;
beforeEach(async () => {
  sql = createTestSql();
  db = await openLog(sql, 'log');
});

/** Launches on the files as they are, with no chance to close them. */
async function killAndLaunch() {
  const disk = createTestSql();
  for (const name of ['log', 'log-wal'])
    await disk.writeFile(name, await sql.readFile(name));
  return openLog(disk, 'log');
}

describe('after the app is killed', () => {
  const draft = sampleRun({ status: 'failed', exitCode: null, output: '' });

  test("a draft's last checkpoint is in the log, and can be found", async () => {
    const checkpoint = { ...draft, output: 'Halfway "there"\n' };
    await saveDraft(db, draft);
    await saveDraft(db, checkpoint);
    await clearEntries(db);
    expect(await countEntries(db)).toBe(0);
    expect(await readEntry(db, draft.id)).toBeNull();

    const next = await killAndLaunch();
    expect(await readEntry(next, draft.id)).toEqual(checkpoint);
    const filter = { text: 'halfway', status: 'failed', hostId: null };
    expect((await searchLog(next, filter, null)).rows).toHaveLength(1);
  });

  test('a draft that is only in the journal is there too', async () => {
    await saveDraft(db, draft);
    expect(await readEntry(await killAndLaunch(), draft.id)).toEqual(draft);
  });

  test('a deleted draft leaves no row', async () => {
    await saveDraft(db, draft);
    await deleteDraft(db, draft.id);
    expect(await countEntries(await killAndLaunch())).toBe(0);
  });

  test('a late checkpoint does not replace the true ending', async () => {
    await saveEntry(db, sampleRun());
    await saveDraft(db, draft);
    expect(await readEntry(await killAndLaunch(), draft.id)).toEqual(
      sampleRun(),
    );
  });
});

describe('a file that cannot be used is refused and left untouched', () => {
  const same = bytes => bytes;

  test.each([
    ['a newer version', 'newer', 'PRAGMA user_version = 2', same],
    ["another program's", 'damaged', 'PRAGMA user_version = 0', same],
    ['a missing table', 'damaged', 'DROP TABLE texts', same],
    [
      'a garbled draft',
      'damaged',
      "INSERT INTO drafts VALUES ('a', '{')",
      same,
    ],
    [
      'a garbled index',
      'damaged',
      "UPDATE trigrams_data SET block = x'00000000ffffff7f'",
      same,
    ],
    [
      'no database',
      'damaged',
      'SELECT 1',
      () => Buffer.from('hello '.repeat(99)),
    ],
    ['cut short', 'damaged', 'SELECT 1', bytes => bytes.slice(0, 20_000)],
    ['garbled pages', 'damaged', 'SELECT 1', bytes => bytes.fill(7, 8192)],
  ])('%s', async (_, problem, statement, spoil) => {
    for (const run of sampleRuns(10)) await saveEntry(db, run);
    await db.query(statement);
    await db.query('PRAGMA wal_checkpoint');
    const bytes = spoil(await sql.readFile('log'));
    await sql.writeFile('log', bytes);

    await expect(openLog(sql, 'log')).rejects.toMatchObject({
      name: 'StoredDataError',
      problem,
    });
    expect(Buffer.compare(await sql.readFile('log'), bytes)).toBe(0);
    expect(await sql.readFile('log-wal')).toHaveLength(0);
  });
});

test('other errors pass through', async () => {
  const error = new Error('database or disk is full');
  await expect(
    openLog({ open: () => Promise.reject(error) }, 'log'),
  ).rejects.toBe(error);
});
