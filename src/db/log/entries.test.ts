import { sampleRun, sampleRuns } from '../../../test/support/sampleRuns';
import { createTestSql } from '../../../test/support/sqlite';
import {
  countEntries,
  clearEntries,
  deleteEntries,
  listLogHosts,
  readEntry,
  saveDraft,
  saveEntry,
} from './entries';
import { openLog } from './open';
import { searchLog } from './search';

let sql, db;
async function logWith(runs) {
  sql = createTestSql();
  db = await openLog(sql, 'log');
  for (const run of runs) await saveEntry(db, run);
}
const idsWith = async text =>
  (await searchLog(db, { text, status: 'all', hostId: null }, null)).rows.map(
    row => row.id,
  );

test('an entry can be amended, and outlives a relaunch', async () => {
  const amended = sampleRun({
    output: 'später',
    errorMessage: 'It may still be running',
  });
  await logWith([sampleRun(), amended]);
  db = await openLog(sql, 'log');
  expect(await readEntry(db, 'run')).toEqual(amended);
  expect(await countEntries(db)).toBe(1);
  expect(await idsWith('später')).toEqual(['run']);
  expect(await idsWith('3 days')).toEqual([]);
});

test('a save that fails writes nothing and keeps the draft', async () => {
  await logWith([]);
  await saveDraft(db, sampleRun());
  await expect(
    saveEntry(db, sampleRun({ output: null })),
  ).rejects.toMatchObject({
    message: expect.stringContaining('NOT NULL'),
  });
  expect(await countEntries(db)).toBe(0);
  expect(await countEntries(await openLog(sql, 'log'))).toBe(1);
});

test('hosts are listed once, by their newest name', async () => {
  await logWith([
    sampleRun({
      id: '1',
      hostName: 'Shed',
      startedAt: '2026-03-02T00:00:00.000Z',
    }),
    sampleRun({ id: '2', hostName: 'old name' }),
    sampleRun({ id: '3', hostId: 'other', hostName: 'nas' }),
    sampleRun({ id: '4', hostId: null }),
  ]);
  expect(await listLogHosts(db)).toEqual([
    { id: 'other', name: 'nas' },
    { id: 'host', name: 'Shed' },
  ]);
});

describe('deleting', () => {
  // No other run has this character, and trigrams keep it whole.
  const SECRET = '🔑';
  const OLD = 250;
  const runs = sampleRuns(400).map((run, index) =>
    index < OLD
      ? { ...run, output: run.output.replaceAll('\n', `${SECRET}\n`) }
      : run,
  );
  const cutoff = runs[OLD].startedAt;

  async function isSecretOnDisk() {
    const files = await Promise.all(
      ['log', 'log-wal', 'log-journal'].map(sql.readFile),
    );
    return Buffer.concat(files).includes(SECRET);
  }

  beforeEach(async () => {
    await logWith([]);
    for (const run of runs) {
      await saveDraft(db, run);
      await saveEntry(db, run);
    }
  });

  test.each([
    ['old runs', cutoff, OLD],
    ['every run', undefined, runs.length],
  ])(
    '%s leaves no trace in the file, journal or index',
    async (_, before, count) => {
      expect(await isSecretOnDisk()).toBe(true);
      expect(await countEntries(db, before)).toBe(count);
      await (before ? deleteEntries(db, before) : clearEntries(db));
      expect(await countEntries(db)).toBe(runs.length - count);
      expect(await isSecretOnDisk()).toBe(false);
      expect(await db.query('PRAGMA integrity_check')).toEqual([
        { integrity_check: 'ok' },
      ]);
    },
  );

  test('is finished by the next purge if the app is killed', async () => {
    const dying = {
      query: db.query,
      transaction: async statements => {
        if ((await countEntries(db, cutoff)) === 0) throw new Error('killed');
        return db.transaction(statements);
      },
    };
    await expect(deleteEntries(dying, cutoff)).rejects.toThrow('killed');
    await deleteEntries(await openLog(sql, 'log'), cutoff);
    expect(await isSecretOnDisk()).toBe(false);
  });

  test('lets a run be saved meanwhile, and keeps it', async () => {
    const purging = deleteEntries(db, cutoff);
    const run = sampleRun({ startedAt: cutoff });
    await saveEntry(db, run);
    expect(await countEntries(db, cutoff)).toBeGreaterThan(0);
    await purging;
    expect(await readEntry(db, run.id)).toEqual(run);
  });

  test('nothing writes nothing', async () => {
    const changes = () => db.query('SELECT total_changes()');
    const before = await changes();
    await deleteEntries(db, runs[0].startedAt);
    expect(await changes()).toEqual(before);
  });
});
