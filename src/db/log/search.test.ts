import fc from 'fast-check';
import { sampleRun, sampleRuns } from '../../../test/support/sampleRuns';
import { createTestSql } from '../../../test/support/sqlite';
import { findMatch } from '../../model/search';
import { saveEntry } from './entries';
import { openLog } from './open';
import { searchLog } from './search';

const ALL = { text: '', status: 'all', hostId: null };

async function logOf(runs) {
  const db = await openLog(createTestSql(), 'log');
  for (const run of runs) await saveEntry(db, run);
  return db;
}

/** Reads every page, and holds it to a plain filter over the same runs. */
async function expectSameAsOracle(db, runs, filter) {
  const has = text => findMatch(text, filter.text) !== null;
  const statuses = { success: ['success'], failed: ['failed', 'timeout'] };
  const expected = runs
    .filter(run => statuses[filter.status]?.includes(run.status) ?? true)
    .filter(run => filter.hostId === null || run.hostId === filter.hostId)
    .filter(
      run =>
        filter.text.trim() === '' ||
        [run.buttonLabel, run.hostName, run.command, run.output].some(has),
    )
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))
    .reverse()
    .map(run => [run.id, has(run.output) || has(run.command) || null]);

  const found = [];
  let cursor = null;
  do {
    const { rows, next } = await searchLog(db, filter, cursor);
    if (cursor) expect(rows).not.toHaveLength(0);
    found.push(...rows.map(row => [row.id, row.excerpt && has(row.excerpt)]));
    cursor = next;
  } while (cursor);
  expect(found).toEqual(expected);
}

test('awkward text is found exactly where a plain search finds it', async () => {
  const unit = fc.constantFrom(...'aAbiİıkKäÄßẞσςΣяЯ𐐀𐐨写😀%_*"\'\\[(-^: \t');
  const word = fc.string({ unit, maxLength: 8 });
  const run = fc.record({
    buttonLabel: word,
    hostName: word,
    command: word,
    output: fc.array(word).map(lines => lines.join('\n')),
    hostId: fc.constantFrom('a', 'b', null),
    status: fc.constantFrom('success', 'failed', 'timeout', 'aborted'),
    startedAt: fc.nat(5).map(time => new Date(time).toISOString()),
  });
  const filter = fc.record({
    text: fc.string({ unit, maxLength: 3 }),
    status: fc.constantFrom('all', 'success', 'failed'),
    hostId: fc.constantFrom(null, 'a'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(run, { maxLength: 130, size: 'max' }),
      fc.array(filter, { minLength: 10 }),
      async (fields, filters) => {
        const runs = fields.map((each, id) =>
          sampleRun({ ...each, id: `${id}` }),
        );
        const db = await logOf(runs);
        const present = runs
          .slice(0, 4)
          .flatMap(each => [
            each.command.toUpperCase(),
            each.hostName,
            each.buttonLabel + each.hostName,
            each.output.split('\n').pop(),
          ]);
        for (const each of [
          ...filters,
          ...present.map(text => ({ ...ALL, text })),
        ]) {
          await expectSameAsOracle(db, runs, each);
        }
      },
    ),
    { seed: 1, numRuns: 25, endOnFailure: true },
  );
});

test('rare, common and once common text is found in a big log', async () => {
  const runs = sampleRuns(2200).map((run, index) => ({
    ...run,
    output: run.output.slice(-80) + (index < 1100 ? '§ retired' : ''),
  }));
  const db = await logOf(runs);
  for (const text of ['', 'e', '§', 'retired', 'QUOTA', 'büro', 'nowhere']) {
    await expectSameAsOracle(db, runs, { ...ALL, text });
    await expectSameAsOracle(db, runs, {
      text,
      status: 'failed',
      hostId: 'host-3',
    });
  }
});

test('a new run does not shift the next page', async () => {
  const runs = sampleRuns(60);
  const db = await logOf(runs);
  const first = await searchLog(db, ALL, null);
  await saveEntry(db, sampleRun());
  const second = await searchLog(db, ALL, first.next);
  expect([...first.rows, ...second.rows].map(row => row.id)).toEqual(
    runs.map(run => run.id).reverse(),
  );
});

test.each([
  ['query syntax', 'a OR b NEAR(c) "d'],
  ['a NUL', 'ab\0cd'],
  ['a non-character', 'a\uffffb'],
  ['a long paste', 'Съешь же ещё этих мягких булок. '.repeat(200)],
])('%s is text', async (_, text) => {
  const db = await logOf([
    sampleRun({ id: 'other' }),
    sampleRun({ command: text }),
  ]);
  const { rows } = await searchLog(db, { ...ALL, text }, null);
  expect(rows.map(row => row.id)).toEqual(['run']);
});

test.each([
  [
    'ok\nwrite error: disk quota exceeded\nbye',
    'write error: disk quota exceeded',
  ],
  ['   4.1G \t  /vm/Disk0.img  ', '4.1G /vm/Disk0.img'],
  [`${'x'.repeat(500)} not enough disk`, '…ot enough disk'],
  [
    `${'😀'.repeat(500)}DISK${'😀'.repeat(500)}`,
    `…${'😀'.repeat(10)}DISK${'😀'.repeat(80)}`,
  ],
  ['', 'check-disk --all'],
])('excerpt %# is one short line', async (output, excerpt) => {
  const db = await logOf([
    sampleRun({ output, command: 'cd /\ncheck-disk --all' }),
  ]);
  const { rows } = await searchLog(db, { ...ALL, text: 'disk' }, null);
  const { id, buttonLabel, hostName, startedAt, durationMs, status } =
    sampleRun();
  expect(rows).toEqual([
    { id, buttonLabel, hostName, startedAt, durationMs, status, excerpt },
  ]);
});
