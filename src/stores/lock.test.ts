import {
  onFakeClock,
  pass,
  relaunch,
  sleep,
  startStory,
} from '../../test/support/story';

onFakeClock();

const isLocked = app => app.lock.state.getState().isLocked;

async function lockedAtLaunch(settings = {}) {
  const first = await startStory();
  first.set({ appLock: true, ...settings });
  first.quit();
  first.device.authResult = 'cancelled';
  const app = { ...relaunch(first), a: first.a };
  await app.entries();
  return app;
}

/** From here on, every prompt is cancelled. */
async function unlocked(settings = {}) {
  const app = await lockedAtLaunch(settings);
  app.device.authResult = 'passed';
  await app.lock.unlock();
  Object.assign(app.device, { authResult: 'cancelled', authReasons: [] });
  expect(isLocked(app)).toBe(false);
  return app;
}

function holdPrompt(app) {
  let answer;
  app.device.authResult = new Promise(resolve => (answer = resolve));
  return async result => {
    answer(result);
    await pass();
    app.device.authResult = 'cancelled';
  };
}

it('prompts once at launch, and lets nothing connect or run until it passes', async () => {
  const app = await lockedAtLaunch({ autoConnect: true });
  await app.runs.tap(app.addButton('uptime'));
  expect(isLocked(app)).toBe(true);
  expect(app.device.authReasons).toEqual(['Unlock Thumbshell']);
  expect(app.ssh.connected).toEqual([]);

  app.device.authResult = 'passed';
  await app.lock.unlock();
  await pass();
  expect(app.session(app.a).state).toBe('connected');
  expect(app.ssh.executed).toEqual([]);
});

it.each([
  ['failed', /Try again/],
  ['noPasscode', /Set a device passcode/],
])(
  'stays shut and says why when the prompt says %s',
  async (result, message) => {
    const app = await lockedAtLaunch();
    app.device.authResult = result;
    await app.lock.unlock();
    expect(app.lock.state.getState()).toMatchObject({
      isLocked: true,
      problem: expect.stringMatching(message),
    });
  },
);

it.each([
  [30, 10_000, false],
  [30, 29_999, false],
  [30, 30_000, true],
  [0, 0, true],
  [600, -1, true],
])(
  'with a grace of %i s, %i ms away locks: %s',
  async (graceSec, ms, locks) => {
    const app = await unlocked({ graceSec });
    sleep(app, ms, () =>
      expect(app.lock.state.getState().isCovered).toBe(true),
    );
    expect(app.lock.state.getState()).toMatchObject({
      isLocked: locks,
      isCovered: false,
    });
  },
);

it('locks when the clock was set back to just inside the grace period', async () => {
  const app = await unlocked();
  const leftAt = Date.now();
  app.device.phase.set('background');
  await pass(3_600_000);
  jest.setSystemTime(leftAt + 5000);
  app.device.phase.set('active');
  expect(isLocked(app)).toBe(true);
});

it('covers but does not lock while merely inactive', async () => {
  const app = await unlocked({ graceSec: 0 });
  app.device.phase.set('inactive');
  expect(app.lock.state.getState().isCovered).toBe(true);
  await pass(120_000);
  app.device.phase.set('active');
  expect(isLocked(app)).toBe(false);
});

describe("Android's passcode prompt, which sends the app to the background", () => {
  const orders = ['before', 'after'].flatMap(order =>
    ['passed', 'cancelled'].map(result => [result, order]),
  );

  async function promptInBackground(app, ask, result, order) {
    const answer = holdPrompt(app);
    ask();
    app.device.phase.set('background');
    await pass(8000);
    if (order === 'before') await answer(result);
    await pass(100);
    app.device.phase.set('active');
    if (order === 'after') await answer(result);
    await pass();
  }

  it.each(orders)(
    'does not lock at grace 0: a gate %s %s the return',
    async (result, order) => {
      const app = await unlocked({ graceSec: 0 });
      await promptInBackground(
        app,
        () => app.lock.confirmOwner('Run'),
        result,
        order,
      );
      expect(isLocked(app)).toBe(false);
    },
  );

  it.each(orders)(
    'does not loop: an unlock %s %s the return',
    async (result, order) => {
      const app = await lockedAtLaunch({ graceSec: 0 });
      app.device.authReasons = [];
      await promptInBackground(app, () => app.lock.unlock(), result, order);
      expect(isLocked(app)).toBe(result !== 'passed');
      expect(app.device.authReasons).toHaveLength(1);
    },
  );

  it.each(['passed', 'cancelled', 'left open'])(
    'still locks if the user goes away from a prompt that was %s',
    async result => {
      const app = await unlocked();
      const answer = holdPrompt(app);
      app.lock.confirmOwner('Run');
      app.device.phase.set('background');
      if (result !== 'left open') await answer(result);
      await pass(60_000);
      app.device.phase.set('active');
      expect(isLocked(app)).toBe(true);
    },
  );
});

it('never lets one approval answer two gates', async () => {
  const app = await unlocked();
  const answer = holdPrompt(app);
  const both = Promise.all([
    app.lock.confirmOwner('One'),
    app.lock.confirmOwner('Two'),
  ]);
  await answer('passed');
  expect(await both).toEqual([true, false]);
});

it('keeps a command running behind the lock', async () => {
  const app = await unlocked({ graceSec: 0 });
  app.ssh.host('a', { reply: { delayMs: 5000 } });
  app.runs.tap(app.addButton('backup'));
  await pass();
  sleep(app, 1000);
  await pass(5000);
  expect(isLocked(app)).toBe(true);
  expect(await app.entries()).toMatchObject([{ status: 'success' }]);
});

it('turns off only for the owner', async () => {
  const app = await unlocked();
  await app.lock.setEnabled(false);
  expect(app.saved().settings.appLock).toBe(true);
  app.device.authResult = 'passed';
  await app.lock.setEnabled(false);
  expect(app.saved().settings.appLock).toBe(false);
});

it('changes a gated button only for the owner', async () => {
  const app = await unlocked();
  const button = app.addButton('reboot', { requireBiometric: true });
  const ungated = { ...button, workingDir: '', requireBiometric: false };
  expect(await app.buttons.save(button.id, ungated)).toBe(false);
  expect(app.saved().buttons).toEqual([button]);
  app.device.authResult = 'passed';
  expect(await app.buttons.save(button.id, ungated)).toBe(true);
});
