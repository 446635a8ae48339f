import {
  onFakeClock,
  pass,
  relaunch,
  sleep,
  startStory,
} from '../../../test/support/story';

onFakeClock();

async function midRun(script = {}, fields = {}) {
  const app = await startStory();
  app.ssh.host('a', {
    reply: { chunks: ['so far\n'], neverEnds: true },
    ...script,
  });
  const done = app.runs.tap(app.addButton('job', fields));
  await pass();
  async function logged() {
    await done;
    const entries = await app.entries();
    expect(entries).toHaveLength(1);
    expect(app.ssh.executed).toHaveLength(1);
    return entries[0];
  }
  return { app, remote: app.ssh.executed[0], logged };
}

it('lets the exit code alone decide, and adds advice to a failure', async () => {
  const { app, remote, logged } = await midRun();
  remote.stderr('sudo: a password is required\n');
  remote.finish({ exitCode: 1 });
  expect(await logged()).toMatchObject({ status: 'failed', exitCode: 1 });
  expect(app.shown().progress.advice).toMatch(/NOPASSWD/);
  expect(app.device.haptics).toEqual(['failure']);
});

it('names the signal that killed a command', async () => {
  const { remote, logged } = await midRun();
  remote.finish({ signal: 'SIGKILL' });
  expect(await logged()).toMatchObject({
    status: 'failed',
    exitCode: null,
    errorMessage: 'Killed by SIGKILL.',
  });
});

it('advises a redirect when a background job holds the output', async () => {
  const { app, remote, logged } = await midRun();
  remote.finish({ leftJobAttached: true });
  expect(await logged()).toMatchObject({ status: 'success' });
  expect(app.shown().progress.advice).toContain('>bot.log 2>&1');
});

it.each([
  ['ended', /ended on the server/],
  ['shellEnded', /may still be running on the server/],
  ['noExitSeen', /It may still be running on the server/],
])(
  'shows Stop at once, then what the server did: %s',
  async (cancelOutcome, message) => {
    const { app, logged } = await midRun({
      cancelOutcome,
      cancelDelayMs: 2000,
    });
    app.runs.stop(app.a.id);
    await pass();
    expect(app.shown().progress.entry.status).toBe('aborted');
    await pass(2000);
    const entry = await logged();
    expect(entry).toMatchObject({
      status: 'aborted',
      durationMs: 0,
      output: 'so far\n',
    });
    expect(entry.errorMessage).toMatch(message);
    expect(app.shown().progress.entry).toEqual(entry);
  },
);

it('counts the timeout from exec, with the override first', async () => {
  const { app, logged } = await midRun(
    { connectDelayMs: 4000 },
    { timeoutSec: 5 },
  );
  await pass(8999);
  expect(app.shown().progress.phase).toBe('running');
  await pass(1);
  expect(await logged()).toMatchObject({ status: 'timeout', durationMs: 5000 });
  expect(app.ssh.executed[0].cancelled).toBe(true);
});

it.each([
  [
    'the link drops',
    app => app.ssh.dropLink('a'),
    /unknown. A reboot looks like this/,
  ],
  [
    'the network goes',
    app => app.device.online.set(false),
    /network, so the outcome is unknown/,
  ],
])('keeps the output and never retries when %s', async (_, cut, message) => {
  const { app, logged } = await midRun();
  cut(app);
  const entry = await logged();
  expect(entry).toMatchObject({
    status: 'failed',
    exitCode: null,
    output: 'so far\n',
  });
  expect(entry.errorMessage).toMatch(message);
  expect(app.session(app.a).state).toBe('disconnected');
});

describe('after the phone paused the app past the deadline', () => {
  it('reads what was buffered before calling it a timeout', async () => {
    const { app, remote, logged } = await midRun();
    app.device.phase.set('background');
    app.ssh.openLinks()[0].probe = async () => remote.finish();
    await pass(60_000);
    expect(await logged()).toMatchObject({ status: 'success' });
    expect(remote.cancelled).toBe(false);
  });

  it('times out a command that is still running', async () => {
    const { app, logged } = await midRun();
    sleep(app, 1000);
    await pass(60_000);
    expect(await logged()).toMatchObject({ status: 'timeout' });
  });

  it('says that the outcome is unknown if the link died', async () => {
    const { app, logged } = await midRun();
    sleep(app, 120_000, () => app.ssh.killLinkSilently('a'));
    expect((await logged()).errorMessage).toMatch(
      /background, so the outcome is unknown/,
    );
  });
});

it.each([
  ['Disconnect', app => app.hosts.disconnect(app.a)],
  ['switching host', app => app.hosts.activate(app.b)],
  ['a new address', app => app.saveHost({ address: 'c' }, app.a.id)],
  [
    'deleting the host',
    app => Promise.all([app.hosts.remove(app.a), app.answer(true)]),
  ],
])('asks before %s ends a run', async (_, act) => {
  const { app, remote, logged } = await midRun();
  for (const isYes of [false, true]) {
    const acting = act(app);
    await pass();
    expect((await app.answer(isYes)).title).toBe('Stop the running command?');
    await acting;
    expect(remote.cancelled).toBe(isYes);
  }
  expect(await logged()).toMatchObject({ status: 'aborted', hostName: 'a' });
  expect(app.ssh.openLinks()).toEqual([]);
});

it('leaves a failed row, with checkpointed output, when the app is killed', async () => {
  const { app } = await midRun();
  await pass(6000);
  expect(await relaunch(app).entries()).toMatchObject([
    {
      status: 'failed',
      output: 'so far\n',
      errorMessage: 'The app closed before the command finished.',
    },
  ]);
});

it('has the row stored before the command leaves', async () => {
  const app = await startStory();
  const { transport } = await app.sessions.connect(app.a.id);
  const afterKill = new Promise(resolve => {
    transport.exec = () => new Promise(() => resolve(relaunch(app).entries()));
  });
  app.runs.tap(app.addButton('reboot'));
  expect(await afterKill).toMatchObject([
    { command: 'reboot', status: 'failed' },
  ]);
});

it('still runs and shows the output when the log cannot be written', async () => {
  const app = await startStory();
  await app.device.sql.writeFile('log-1.sqlite', new Uint8Array());
  app.ssh.host('a', { reply: { chunks: ['up\n'] } });
  await app.runs.tap(app.addButton('uptime'));
  expect(app.shown().progress).toMatchObject({
    isUnlogged: true,
    entry: { status: 'success', output: 'up\n' },
  });
});

it('clears the panel mid-run without losing output from the log', async () => {
  const { app, remote, logged } = await midRun();
  app.runs.clear(app.shown());
  remote.stdout('later\n');
  expect(app.shown().output.transcript.text()).toBe('later\n');
  remote.finish();
  expect((await logged()).output).toBe('so far\nlater\n');
  app.runs.clear(app.shown());
  expect(app.shown()).toBeUndefined();
});

it('shows the first output at once, and a flood at a steady pace', async () => {
  const { app, remote } = await midRun({ reply: { neverEnds: true } });
  const onOutput = jest.fn();
  const onBoard = jest.fn();
  app.shown().output.subscribe(onOutput);
  app.runs.state.subscribe(onBoard);
  for (let line = 0; line < 1000; line++) remote.stdout('y\n');
  expect(onOutput).toHaveBeenCalledTimes(1);
  await pass(1000);
  expect(onOutput).toHaveBeenCalledTimes(2);
  expect(onBoard).not.toHaveBeenCalled();
});

it('starts no run on a connection that Disconnect is about to close', async () => {
  const { app, logged } = await midRun({ cancelDelayMs: 1000 });
  app.hosts.disconnect(app.a);
  await app.answer(true);
  await pass(500);
  await app.runs.tap(app.addButton('another'));
  await pass(500);
  expect(await logged()).toMatchObject({ command: 'job', status: 'aborted' });
});
