// One set of cases for the real client and for the scripted stand-in.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodeSsh } from '../../dev/server/nodeSsh';
import { SshError } from '../../src/ssh/errors';
import { createScriptedSsh } from '../support/scriptedSsh';
import { freePort, startTestServer } from '../support/sshServer';
import {
  behindProxy,
  dial,
  forThisTest,
  logIn,
  run,
  shiftClock,
  start,
  startAndHear,
  until,
} from './harness';

const BOTH_STREAMS = 'echo out; echo err >&2; exit 3';
const ENDLESS = 'echo up; sleep 600';
const KILLED = 'kill -KILL $$';
const BACKGROUND = 'sleep 600 &';
const COUNTED = 'echo >>count';

type Quirk = 'portClosed' | 'silent' | 'windows' | 'refusesExec';

async function realWorld(quirk?: Quirk) {
  let logins = 0;
  const direct = await forThisTest(
    startTestServer({
      ident: quirk === 'windows' ? 'OpenSSH_for_Windows_9.5' : undefined,
      onConnection(connection) {
        connection.on('authentication', () => logins++);
        if (quirk !== 'refusesExec') return;
        connection
          .removeAllListeners('session')
          .on('session', accept => accept());
      },
    }),
  );
  const server = await behindProxy(direct, {
    onLink: link => quirk === 'silent' && link.stall(),
  });
  if (quirk === 'portClosed') server.port = await freePort();
  const count = join(server.folder, 'count');
  return {
    server,
    ssh: nodeSsh,
    logins: () => logins,
    runs: () => (existsSync(count) ? readFileSync(count).length : 0),
    openLinks: () => server.links().length,
    drop: () => server.links().forEach(link => link.cut()),
    killSilently() {
      server.links().forEach(link => link.stall());
      shiftClock(60_000);
    },
  };
}

async function scriptedWorld(quirk?: Quirk) {
  const ssh = createScriptedSsh();
  const address = '127.0.0.1';
  const server = { port: 22, username: 'ops', password: crypto.randomUUID() };
  ssh.host(address, {
    secret: server.password,
    connectFailure: quirk === 'portClosed' ? quirk : undefined,
    connectDelayMs: quirk === 'silent' ? Infinity : 0,
    isWindows: quirk === 'windows',
    refusesExec: quirk === 'refusesExec',
    replies: {
      [BOTH_STREAMS]: { chunks: ['out\n', { stderr: 'err\n' }], exitCode: 3 },
      [ENDLESS]: { chunks: ['up\n'], neverEnds: true },
      [KILLED]: { signal: 'SIGKILL' },
      [BACKGROUND]: { leftJobAttached: true },
    },
  });
  return {
    server,
    ssh,
    logins: () => ssh.authenticated.length,
    runs: () =>
      ssh.executed.filter(({ command }) => command === COUNTED).length,
    openLinks: () => ssh.openLinks().length,
    drop: () => ssh.dropLink(address),
    killSilently: () => ssh.killLinkSilently(address),
  };
}

async function expectFailure(
  call: Promise<unknown>,
  expected: Partial<SshError>,
) {
  await expect(call).rejects.toBeInstanceOf(SshError);
  await expect(call).rejects.toMatchObject({ maybeSent: false, ...expected });
}

const reason = (text: string) => expect.stringMatching(`^${text}\\. \\w`);

describe.each([
  ['the real client', realWorld],
  ['the scripted client', scriptedWorld],
])('%s', (_name, makeWorld) => {
  async function dialled(quirk?: Quirk, options = {}) {
    const world = await makeWorld(quirk);
    return { ...world, ...dial(world.server, { ssh: world.ssh, ...options }) };
  }

  async function loggedIn(quirk?: Quirk) {
    const world = await makeWorld(quirk);
    return { ...world, ...(await logIn(world.server, { ssh: world.ssh })) };
  }

  describe('connecting', () => {
    it('shows the host key first, and logs in only once it is trusted', async () => {
      const { transport, hostKey, logins } = await dialled();
      const { keyType, fingerprint } = await hostKey;
      expect(keyType).toBe('ssh-ed25519');
      expect(fingerprint).toMatch(/^SHA256:[A-Za-z\d+/]{43}$/);
      expect(logins()).toBe(0);
      expect(await transport.authenticate(fingerprint)).toEqual({
        isWindows: false,
      });
      expect(logins()).toBe(1);
    });

    it('closes for good on a mismatch', async () => {
      const { transport, hostKey, logins, openLinks, closed } = await dialled();
      const { fingerprint } = await hostKey;
      const mismatch = {
        kind: 'hostkey',
        message: reason('Host key mismatch'),
      } as const;
      await expectFailure(transport.authenticate('SHA256:other'), mismatch);
      await expectFailure(transport.authenticate(fingerprint), mismatch);
      await until(() => openLinks() === 0);
      expect(logins()).toBe(0);
      expect(closed).not.toHaveBeenCalled();
    });

    it('runs nothing before the login', async () => {
      const { transport, hostKey } = await dialled();
      await hostKey;
      await expectFailure(run(transport, COUNTED), { kind: 'closed' });
    });

    it('tries a wrong password once', async () => {
      const credential = { secret: crypto.randomUUID() };
      const { transport, hostKey, logins, closed } = await dialled(undefined, {
        credential,
      });
      await expectFailure(transport.authenticate((await hostKey).fingerprint), {
        kind: 'auth',
        message: reason('Authentication refused'),
      });
      expect(logins()).toBe(1);
      expect(closed).not.toHaveBeenCalled();
    });

    it('finds a closed port unreachable', async () => {
      const { hostKey } = await dialled('portClosed');
      await expectFailure(hostKey, {
        kind: 'unreachable',
        message: reason('Host unreachable. The connection was refused'),
      });
    });

    it('times out on a silent server', async () => {
      const { hostKey, openLinks } = await dialled('silent', {
        timeoutSec: 0.2,
      });
      await expectFailure(hostKey, {
        kind: 'timeout',
        message: reason('Connection timed out'),
      });
      await until(() => openLinks() === 0);
    });

    it('is cancelled by a disconnect', async () => {
      const { transport, hostKey } = await dialled('silent');
      transport.disconnect();
      await expectFailure(hostKey, { kind: 'cancelled' });
    });

    it('is closed if the server hung up during the prompt', async () => {
      const { transport, hostKey, drop, closed } = await dialled();
      const { fingerprint } = await hostKey;
      drop();
      await expectFailure(transport.authenticate(fingerprint), {
        kind: 'closed',
      });
      expect(closed).not.toHaveBeenCalled();
    });

    it('knows a Windows server', async () => {
      expect((await loggedIn('windows')).info).toEqual({ isWindows: true });
    });
  });

  describe('running', () => {
    it.each([
      [BOTH_STREAMS, { exitCode: 3, stdout: 'out\n', stderr: 'err\n' }],
      [KILLED, { exitCode: null, signal: 'SIGKILL' }],
      [BACKGROUND, { exitCode: 0, leftJobAttached: true }],
    ])('reports the end of: %s', async (command, expected) => {
      const { transport } = await loggedIn();
      expect(await run(transport, command)).toEqual({
        signal: null,
        leftJobAttached: false,
        stdout: '',
        stderr: '',
        ...expected,
      });
    });

    it('runs each command once, and nothing for a hint or a probe', async () => {
      const { transport, runs } = await loggedIn();
      for (const expected of [1, 2, 3]) {
        transport.warm();
        await transport.probe();
        await run(transport, COUNTED);
        expect(runs()).toBe(expected);
      }
    });

    it('takes one command at a time', async () => {
      const { transport } = await loggedIn();
      start(transport, ENDLESS);
      await expectFailure(run(transport, COUNTED), { kind: 'refused' });
    });

    it('keeps the link when the server declines a command', async () => {
      const { transport } = await loggedIn('refusesExec');
      await expectFailure(run(transport, COUNTED), {
        kind: 'refused',
        maybeSent: true,
      });
      await transport.probe();
    });
  });

  describe('cancelling', () => {
    it('ends a running command, and the next one runs', async () => {
      const { transport } = await loggedIn();
      const { result } = await startAndHear(transport, ENDLESS);
      const outcome = transport.cancel();
      await expectFailure(result, { kind: 'cancelled', maybeSent: true });
      expect(await run(transport, COUNTED)).toMatchObject({ exitCode: 0 });
      expect(await outcome).toBe('ended');
    });

    it('never sends a command that had not left', async () => {
      const { transport, runs } = await loggedIn();
      expect(await transport.cancel()).toBe('notSent');
      const { result } = start(transport, COUNTED);
      expect(await transport.cancel()).toBe('notSent');
      await expectFailure(result, { kind: 'cancelled' });
      await run(transport, COUNTED);
      expect(runs()).toBe(1);
    });

    it('sees no exit when the link goes with it', async () => {
      const { transport, drop } = await loggedIn();
      await startAndHear(transport, ENDLESS);
      const outcome = transport.cancel();
      drop();
      expect(await outcome).toBe('noExitSeen');
    });
  });

  describe('losing the link', () => {
    it('says that a running command may have been sent', async () => {
      const { transport, drop, closed } = await loggedIn();
      const { result } = await startAndHear(transport, ENDLESS);
      drop();
      await expectFailure(result, { kind: 'closed', maybeSent: true });
      await expectFailure(run(transport, COUNTED), { kind: 'closed' });
      transport.disconnect();
      expect(closed).toHaveBeenCalledTimes(1);
    });

    it.each(['exec', 'probe'])(
      'finds a dead link at %s, with nothing sent',
      async call => {
        const { transport, killSilently, closed, openLinks } = await loggedIn();
        await transport.probe();
        killSilently();
        await expectFailure(
          call === 'exec' ? run(transport, COUNTED) : transport.probe(),
          { kind: 'closed' },
        );
        expect(closed).toHaveBeenCalledTimes(1);
        await until(() => openLinks() === 0);
      },
    );

    it('does not count a disconnect as a loss', async () => {
      const { transport, closed, openLinks } = await loggedIn();
      const { result } = await startAndHear(transport, ENDLESS);
      transport.disconnect();
      await expectFailure(result, { kind: 'cancelled', maybeSent: true });
      await until(() => openLinks() === 0);
      expect(closed).not.toHaveBeenCalled();
    });
  });
});

it('runs the scripted client on fake timers, and leaves none behind', async () => {
  jest.useFakeTimers();
  const { ssh, server } = await scriptedWorld();
  ssh.host('127.0.0.1', { connectDelayMs: 4000 });
  const login = logIn(server, { ssh });
  await jest.advanceTimersByTimeAsync(3999);
  expect(ssh.authenticated).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  const { result, stdout } = start((await login).transport, ENDLESS);
  await jest.advanceTimersByTimeAsync(60_000);
  ssh.executed[0].stdout('more');
  ssh.executed[0].finish({ exitCode: 2 });
  expect(await result).toMatchObject({ exitCode: 2 });
  expect(stdout()).toBe('up\nmore');
  expect(jest.getTimerCount()).toBe(0);
});
