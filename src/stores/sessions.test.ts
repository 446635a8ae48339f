import {
  onFakeClock,
  pass,
  relaunch,
  sleep,
  startStory,
} from '../../test/support/story';
import { removeHost, setHostKey } from '../model/edits';

onFakeClock();

async function atTrustPrompt() {
  const app = await startStory();
  app.records.apply(setHostKey(app.a.id, null));
  const done = app.runs.tap(app.addButton('uptime'));
  const prompt = await app.nextPrompt();
  expect(app.ssh.authenticated).toEqual([]);
  return { app, done, prompt };
}

describe('the first connection', () => {
  it('stores the key on Trust', async () => {
    const { app, done, prompt } = await atTrustPrompt();
    prompt.answer(true);
    await done;
    expect(app.host(app.a).hostKeyFingerprint).toBe(
      prompt.question.offered.fingerprint,
    );
    expect(app.session(app.a).state).toBe('connected');
    expect(app.ssh.executed).toHaveLength(1);
  });

  it.each([
    ['Cancel', ({ prompt }) => prompt.answer(false)],
    ['deleting the host', ({ app }) => app.records.apply(removeHost(app.a.id))],
  ])('sends no secret and logs nothing after %s', async (_, act) => {
    const story = await atTrustPrompt();
    const { app } = story;
    act(story);
    await story.done;
    expect(app.openPrompt()).toBeUndefined();
    expect(app.ssh.authenticated).toEqual([]);
    expect(app.ssh.openLinks()).toEqual([]);
    expect(app.shown()).toBeUndefined();
    expect(await app.entries()).toEqual([]);
  });

  it('reconnects if the server hung up while the user read', async () => {
    const { app, done, prompt } = await atTrustPrompt();
    app.ssh.killLinkSilently('a');
    prompt.answer(true);
    await done;
    expect(app.ssh.connected).toHaveLength(2);
    expect(app.ssh.executed).toHaveLength(1);
  });

  it('holds that second connection to the key that was trusted', async () => {
    const { app, done, prompt } = await atTrustPrompt();
    app.ssh.killLinkSilently('a');
    app.ssh.host('a', { fingerprint: 'SHA256:other' });
    prompt.answer(true);
    await done;
    expect(app.openPrompt().question.kind).toBe('mismatch');
    expect(app.ssh.authenticated).toEqual([]);
  });
});

it('blocks a changed key, whatever the answer, until the key is forgotten', async () => {
  const app = await startStory();
  app.ssh.host('a', { fingerprint: 'SHA256:new' });
  await app.runs.tap(app.addButton('uptime'));
  expect(await app.answer(true)).toMatchObject({
    kind: 'mismatch',
    host: app.a,
    offered: { fingerprint: 'SHA256:new' },
  });
  await pass();
  expect(app.ssh.authenticated).toEqual([]);
  expect(app.host(app.a)).toEqual(app.a);

  await Promise.all([app.hosts.forgetKey(app.a), app.answer(true)]);
  app.hosts.connect(app.a);
  expect((await app.answer(true)).kind).toBe('trust');
  await pass();
  expect(app.session(app.a).state).toBe('connected');
});

it.each([
  [
    /^Connection timed out/,
    app => app.ssh.host('a', { connectDelayMs: Infinity }),
  ],
  [
    /^Host unreachable/,
    app => app.ssh.host('a', { connectFailure: 'portClosed' }),
  ],
  [/^Authentication refused/, app => app.ssh.host('a', { secret: 'another' })],
  [
    /^Host key mismatch/,
    app => app.ssh.host('a', { fingerprint: 'SHA256:new' }),
  ],
  [/^No network connection$/, app => app.device.online.set(false)],
  [
    /^Unlock your device to connect$/,
    app => (app.device.isSecureStoreLocked = true),
  ],
  [/not on this device/, app => app.device.secrets.clear()],
])('logs a failure to connect: %s', async (message, arrange) => {
  const app = await startStory();
  arrange(app);
  app.runs.tap(app.addButton('uptime'));
  await pass(10_000);
  const lastError = expect.stringMatching(message);
  expect(app.session(app.a)).toMatchObject({ state: 'failed', lastError });
  expect(await app.entries()).toMatchObject([
    { status: 'failed', errorMessage: lastError },
  ]);
  expect(app.ssh.openLinks()).toEqual([]);
});

it('logs a run whose network went while it connected', async () => {
  const app = await startStory();
  app.ssh.host('a', { connectDelayMs: 5000 });
  const done = app.runs.tap(app.addButton('uptime'));
  await pass(100);
  app.device.online.set(false);
  await done;
  expect(await app.entries()).toMatchObject([
    { errorMessage: 'No network connection' },
  ]);
  app.device.online.set(true);
  expect(app.session(app.a)).toEqual({
    state: 'disconnected',
    lastError: null,
  });
});

it('shares one connection between Connect and a tap', async () => {
  const app = await startStory();
  app.hosts.connect(app.a);
  expect(app.session(app.a).state).toBe('connecting');
  await app.runs.tap(app.addButton('uptime'));
  expect(app.ssh.connected).toHaveLength(1);
});

it('applies a new keep-alive to open links', async () => {
  const app = await startStory();
  await app.sessions.connect(app.a.id);
  expect(app.ssh.openLinks()[0].keepAliveSec).toBe(30);
  app.set({ keepAliveSec: 0 });
  expect(app.ssh.openLinks()[0].keepAliveSec).toBe(0);
});

it('keeps a connection through a rename, but not a new username', async () => {
  const app = await startStory();
  await app.sessions.connect(app.a.id);
  await app.saveHost({ name: 'renamed' }, app.a.id);
  expect(app.ssh.openLinks()).toHaveLength(1);
  await app.saveHost({ username: 'root' }, app.a.id);
  expect(app.ssh.openLinks()).toEqual([]);
});

describe('auto-connect', () => {
  async function launched() {
    const first = await startStory();
    first.set({ autoConnect: true });
    first.quit();
    const app = { ...relaunch(first), a: first.a };
    await pass();
    expect(app.session(app.a).state).toBe('connected');
    return app;
  }

  it('replaces a link that died in the background', async () => {
    const app = await launched();
    sleep(app, 600_000, () => app.ssh.killLinkSilently('a'));
    await pass();
    expect(app.ssh.connected).toHaveLength(2);
    expect(app.session(app.a).state).toBe('connected');
  });

  it('does not repeat a refused login', async () => {
    const app = await launched();
    app.ssh.host('a', { secret: 'changed' });
    app.ssh.dropLink('a');
    for (let visit = 0; visit < 3; visit++) {
      sleep(app, 1000);
      await pass();
    }
    expect(app.ssh.authenticated).toHaveLength(2);
  });

  it('does not undo Disconnect because of a system dialog', async () => {
    const app = await launched();
    await app.hosts.disconnect(app.a);
    app.device.phase.set('inactive');
    app.device.phase.set('active');
    await pass();
    expect(app.session(app.a).state).toBe('disconnected');
  });
});
