import {
  onFakeClock,
  pass,
  relaunch,
  sleep,
  startStory,
} from '../../test/support/story';

onFakeClock();

const DAY = 86_400_000;

async function withRuns(agesInDays: number[]) {
  const app = await startStory();
  await app.runs.tap(app.addButton('uptime'));
  const [entry] = await app.entries();
  for (const [index, age] of agesInDays.entries()) {
    const startedAt = new Date(Date.now() - age * DAY).toISOString();
    await app.log.save({
      ...entry,
      id: `old-${index}`,
      startedAt,
      output: `run ${index}`,
    });
  }
  return app;
}

it('purges at launch, daily, and on waking a day later', async () => {
  const app = relaunch(await withRuns([31, 29.5, 28.5, 1]));
  expect(await app.entries()).toHaveLength(4);
  await pass(DAY);
  expect(await app.entries()).toHaveLength(3);
  sleep(app, DAY);
  await pass();
  expect(await app.entries()).toHaveLength(2);
});

it('asks, with the count, before a shorter retention deletes anything', async () => {
  const app = await withRuns([10, 20]);
  await app.log.setRetention(25);
  const [, warning] = await Promise.all([
    app.log.setRetention(5),
    app.answer(false),
  ]);
  expect(warning.message).toContain('2 older runs');
  expect(app.saved().settings.retentionDays).toBe(25);
  expect(await app.entries()).toHaveLength(3);
  await Promise.all([app.log.setRetention(5), app.answer(true)]);
  expect(await app.entries()).toHaveLength(1);
});

it('asks, with the count, before clearing', async () => {
  const app = await withRuns([1, 2]);
  const [, warning] = await Promise.all([app.log.clear(), app.answer(true)]);
  expect(warning.message).toContain('3 runs');
  expect(await app.entries()).toEqual([]);
});

it('reports a damaged log, and keeps its file when starting fresh', async () => {
  const first = await withRuns([]);
  const noise = new Uint8Array(4096).fill(7);
  await first.device.sql.writeFile('log-1.sqlite', noise);
  const app = relaunch(first);
  await app.logSearch.refresh();
  expect(app.logSearch.state.getState().error).toMatchObject({
    problem: 'damaged',
  });

  app.log.startFresh();
  await app.runs.tap(app.addButton('uptime'));
  expect(await app.entries()).toHaveLength(1);
  expect(await app.device.sql.readFile('log-1.sqlite')).toEqual(noise);
});

describe('the list', () => {
  const rows = app => app.logSearch.state.getState().results.rows;

  it('ends on the last thing typed', async () => {
    const app = await withRuns([1, 2, 3]);
    for (const text of ['r', 'ru', 'run', 'run 1'])
      app.logSearch.setFilter({ text });
    await app.logSearch.refresh();
    expect(rows(app)).toMatchObject([{ id: 'old-1' }]);
  });

  it('pages, and keeps its pages when a run ends', async () => {
    const app = await withRuns(
      Array.from({ length: 200 }, (_, index) => 1 + index / 100),
    );
    await app.logSearch.refresh();
    const page = rows(app).length;
    await app.logSearch.loadMore();
    expect(rows(app)).toHaveLength(2 * page);
    await pass(1000);
    await app.runs.tap(app.addButton('df', { label: 'Newest' }));
    await app.logSearch.refresh();
    expect(rows(app)).toHaveLength(2 * page);
    expect(rows(app)[0].buttonLabel).toBe('Newest');
  });
});
