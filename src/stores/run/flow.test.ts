import { onFakeClock, pass, startStory } from '../../../test/support/story';
import { putButton, removeButton, removeHost } from '../../model/edits';
import { commandLine } from '../../ssh/commandLine';

onFakeClock();

const sent = app =>
  app.ssh.executed.map(run => `${run.address}: ${run.command}`);

describe('a tap', () => {
  it('connects, streams and logs', async () => {
    const app = await startStory();
    app.ssh.host('a', {
      reply: { chunks: ['up\n', { stderr: 'odd\n' }], delayMs: 84 },
    });
    const button = app.addButton('uptime', { label: 'Uptime' });
    const done = app.runs.tap(button);
    await pass(10);
    expect(app.shown().output.snapshot().lines).toHaveLength(2);
    expect(app.runs.state.getState().activity[button.id]).toBe('running');
    expect(app.device.isAwake).toBe(true);

    await pass(74);
    await done;
    expect(await app.entries()).toMatchObject([
      {
        buttonLabel: 'Uptime',
        hostName: 'a',
        status: 'success',
        exitCode: 0,
        durationMs: 84,
        output: 'up\nodd\n',
        errorMessage: null,
      },
    ]);
    expect(app.device).toMatchObject({ isAwake: false, haptics: ['success'] });
  });

  it('sends the guarded form of a working directory, and logs the plain one', async () => {
    const app = await startStory();
    await app.runs.tap(app.addButton('a; b', { workingDir: '~/my app' }));
    expect(app.ssh.executed[0].command).toBe(commandLine('a; b', '~/my app'));
    expect((await app.entries())[0].command).toBe('cd ~/my app && a; b');
  });

  it('refuses a working directory on a Windows server', async () => {
    const app = await startStory();
    app.ssh.host('a', { isWindows: true });
    await app.runs.tap(app.addButton('dir', { workingDir: 'C:\\' }));
    expect(sent(app)).toEqual([]);
    expect((await app.entries())[0].errorMessage).toMatch(
      /Put the cd in the command/,
    );
  });

  it('says so when there is no host to run on', async () => {
    const app = await startStory();
    app.set({ activeHostId: null });
    await app.runs.tap(app.addButton('uptime'));
    expect(app.notice()).toMatch(/No active host/);
    expect(app.ssh.connected).toEqual([]);
  });

  it('warms an open link at touch-down, but never opens one', async () => {
    const app = await startStory();
    const button = app.addButton('uptime');
    app.runs.anticipate(button);
    await pass();
    expect(app.ssh.connected).toEqual([]);
    await app.sessions.connect(app.a.id);
    app.runs.anticipate(button);
    expect(app.ssh.openLinks()[0].warmed).toBe(1);
    expect(sent(app)).toEqual([]);
  });
});

describe('the gate and the confirmation', () => {
  const both = { requireBiometric: true, confirmBeforeRun: true };

  it('come in that order, before any connection, on every run', async () => {
    const app = await startStory();
    const button = app.addButton('reboot', { label: 'Reboot', ...both });
    for (const runs of [1, 2]) {
      const done = app.runs.tap(button);
      await app.nextPrompt();
      expect(app.device.authReasons).toEqual(
        Array(runs).fill('Run Reboot on a'),
      );
      expect(app.ssh.connected).toHaveLength(runs - 1);
      expect(await app.answer(true)).toMatchObject({ button, host: app.a });
      await done;
      await pass(1000);
    }
    expect(sent(app)).toHaveLength(2);
  });

  it.each(['cancelled', 'failed', 'noPasscode'])(
    'stay shut when the gate says %s',
    async result => {
      const app = await startStory();
      app.device.authResult = result;
      await app.runs.tap(app.addButton('reboot', both));
      expect(app.ssh.connected).toEqual([]);
      expect(await app.entries()).toEqual([]);
    },
  );

  it('do not keep a passed gate open once the user has left', async () => {
    const app = await startStory();
    const done = app.runs.tap(app.addButton('reboot', both));
    await app.nextPrompt();
    app.device.phase.set('background');
    await done;
    expect(app.openPrompt()).toBeUndefined();
    expect(app.ssh.connected).toEqual([]);
  });

  it('leave no trace on Cancel, and free the host', async () => {
    const app = await startStory();
    const done = app.runs.tap(app.addButton('reboot', both));
    await app.answer(false);
    await done;
    expect(await app.entries()).toEqual([]);
    await app.runs.tap(app.addButton('uptime'));
    expect(sent(app)).toEqual(['a: uptime']);
  });

  it.each([
    ['moved', app => app.saveHost({ port: '2222' }, app.a.id)],
    ['renamed', app => app.saveHost({ name: 'other' }, app.a.id)],
    ['deleted', app => app.records.apply(removeHost(app.a.id))],
  ])('drop the run if the host is %s meanwhile', async (_, change) => {
    const app = await startStory();
    let approve;
    app.device.authResult = new Promise(resolve => (approve = resolve));
    const done = app.runs.tap(
      app.addButton('reboot', { requireBiometric: true }),
    );
    await pass(10);
    change(app);
    await pass();
    app.openPrompt()?.answer(true);
    await pass();
    approve('passed');
    await done;
    expect(app.ssh.connected).toEqual([]);
    expect(await app.entries()).toEqual([]);
  });
});

describe('at most once', () => {
  it.each([
    ['running', {}, { reply: { neverEnds: true } }],
    ['connecting', {}, { connectDelayMs: 5000 }],
    ['asking', { confirmBeforeRun: true }, {}],
  ])('refuses a tap while the host is %s', async (_, fields, script) => {
    const app = await startStory();
    app.ssh.host('a', script);
    app.runs.tap(app.addButton('first', fields));
    await pass(1000);
    await app.runs.tap(app.addButton('second'));
    expect(app.notice()).toBe('A command is already running');
    app.openPrompt()?.answer(true);
    await pass(6000);
    expect(sent(app)).toEqual(['a: first']);
  });

  it('runs once on a double tap, even if the command ends between the two', async () => {
    const app = await startStory();
    const button = app.addButton('quick');
    await app.runs.tap(button);
    await pass(150);
    await app.runs.tap(button);
    expect(sent(app)).toHaveLength(1);
    await pass(500);
    await app.runs.tap(button);
    expect(sent(app)).toHaveLength(2);
  });

  it('reconnects and runs once when the socket died unnoticed', async () => {
    const app = await startStory();
    await app.sessions.connect(app.a.id);
    app.ssh.killLinkSilently('a');
    await app.runs.tap(app.addButton('uptime'));
    expect(app.ssh.connected).toHaveLength(2);
    expect(sent(app)).toEqual(['a: uptime']);
    expect(await app.entries()).toMatchObject([{ status: 'success' }]);
  });

  it('never sends a command that was stopped while connecting', async () => {
    const app = await startStory();
    app.ssh.host('a', { authDelayMs: 2000 });
    app.runs.tap(app.addButton('reboot'));
    await pass(100);
    await app.runs.stop(app.a.id);
    await pass(10_000);
    expect(sent(app)).toEqual([]);
    expect(app.ssh.openLinks()).toEqual([]);
    expect(await app.entries()).toMatchObject([
      {
        status: 'aborted',
        errorMessage: 'Stopped. The command was never sent.',
      },
    ]);
  });
});

describe('several hosts', () => {
  it('run side by side, with the newest shown', async () => {
    const app = await startStory();
    app.ssh.host('a', { reply: { neverEnds: true } });
    app.runs.tap(app.addButton('slow'));
    await pass();
    const slow = app.shown();
    await app.runs.tap(app.addButton('pinned', { pinnedHostId: app.b.id }));
    expect(sent(app)).toEqual(['a: slow', 'b: pinned']);
    expect(app.shown().host.name).toBe('b');
    expect(app.saved().settings.activeHostId).toBe(app.a.id);
    app.runs.show(slow.id);
    expect(app.shown().progress.phase).toBe('running');
  });

  it("close a pinned button's connection once it is idle, but not the active host's", async () => {
    const app = await startStory();
    await app.runs.tap(app.addButton('here'));
    await app.runs.tap(app.addButton('there', { pinnedHostId: app.b.id }));
    await pass(4 * 60_000);
    app.ssh.host('b', { reply: { delayMs: 120_000 } });
    app.runs.tap(
      app.addButton('long', { pinnedHostId: app.b.id, timeoutSec: 600 }),
    );
    await pass(6 * 60_000);
    expect(app.shown().progress.entry.status).toBe('success');
    await pass(2 * 60_000);
    expect(app.ssh.openLinks().map(link => link.address)).toEqual(['a']);
  });
});

describe('Run again', () => {
  async function afterOneRun() {
    const app = await startStory();
    const button = app.addButton('old');
    await app.runs.tap(button);
    await pass(1000);
    return { app, button, entry: (await app.entries())[0] };
  }

  it('uses the button as it is now, gate included', async () => {
    const { app, button, entry } = await afterOneRun();
    app.records.apply(
      putButton({ ...button, command: 'new', requireBiometric: true }),
    );
    await app.runs.repeat(entry);
    expect(sent(app)).toEqual(['a: old', 'a: new']);
    expect(app.device.authReasons).toHaveLength(1);
  });

  it('confirms when it would go to another host', async () => {
    const { app, entry } = await afterOneRun();
    await app.hosts.activate(app.b);
    const done = app.runs.repeat(entry);
    expect(await app.answer(true)).toMatchObject({
      host: app.b,
      lastHostName: 'a',
    });
    await done;
    expect(sent(app)).toEqual(['a: old', 'b: old']);
  });

  it('runs nothing for a deleted button', async () => {
    const { app, button, entry } = await afterOneRun();
    app.records.apply(removeButton(button.id));
    await app.runs.repeat(entry);
    expect(sent(app)).toHaveLength(1);
    expect(app.notice()).toMatch(/deleted/);
  });
});
