import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  behindProxy,
  dial,
  forThisTest,
  logIn,
  pauseJavaScript,
  run,
  shiftClock,
  startAndHear,
  until,
} from '../contract/harness';
import { makeKey } from '../support/keys';
import { startDropbear, startOpenSsh } from '../support/sshServerDaemons';

describe.each([
  ['OpenSSH', startOpenSsh],
  ['Dropbear', startDropbear],
])('%s', (name, startServer) => {
  const hostKeys = [makeKey(), makeKey('rsa'), makeKey('ecdsa')];
  const rsaKey = makeKey('rsa');
  const logins = [
    ['a password', { authType: 'password' }],
    ['an Ed25519 key', { authType: 'key' }],
    ['an RSA key', { authType: 'key', credential: { secret: rsaKey.private } }],
  ];
  let server;
  beforeAll(async () => {
    server = await startServer({ hostKeys, authorizedKeys: [rsaKey.public] });
  });
  afterAll(() => server?.stop());

  it.each(hostKeys.map(key => [key.public.split(' ')[0], key]))(
    'shows the fingerprint that ssh-keygen prints for a stored %s key',
    async (keyType, key) => {
      const printed = execFileSync('ssh-keygen', ['-lf', '-'], {
        input: key.public,
        encoding: 'utf8',
      });
      const fingerprint = printed.split(' ')[1];
      const { transport, hostKey } = dial(server, { hostKeyType: keyType });
      expect(await hostKey).toEqual({ keyType, fingerprint });
      await transport.authenticate(fingerprint);
    },
  );

  it.each([
    ['password', 'username and password'],
    ['key', 'authorized_keys'],
  ])('refuses a wrong %s', async (authType, advice) => {
    const secret = authType === 'key' ? makeKey().private : crypto.randomUUID();
    await expect(
      logIn(server, { authType, credential: { secret } }),
    ).rejects.toThrow(advice);
  });

  describe.each(['root', 'ops'])('as %s', username => {
    const connect = async () => (await logIn(server, { username })).transport;

    it.each(logins)('logs in with %s', async (_name, login) => {
      const { transport, info } = await logIn(server, { username, ...login });
      expect(info).toEqual({ isWindows: false });
      expect(await run(transport, 'id -un')).toMatchObject({
        stdout: `${username}\n`,
      });
    });

    it('reports each kind of ending on one connection', async () => {
      const transport = await connect();
      for (const [command, expected] of [
        [
          'echo out; echo err >&2; exit 3',
          { exitCode: 3, stdout: 'out\n', stderr: 'err\n' },
        ],
        ['read x', { exitCode: 1 }],
        ['test -t 1', { exitCode: 1 }],
        ['no-such-command', { exitCode: 127 }],
        ['kill -KILL $$', { exitCode: null, signal: 'SIGKILL' }],
        ['nohup sleep 600 >/dev/null 2>&1 &', { exitCode: 0 }],
      ]) {
        expect(await run(transport, command)).toMatchObject({
          leftJobAttached: false,
          ...expected,
        });
      }
    });

    it('stops a command and its child, or says that it may not have', async () => {
      const transport = await connect();
      const { stdout } = await startAndHear(
        transport,
        'sleep 600 & echo $$ $!; wait',
      );
      const [shell, child] = stdout().trim().split(' ');
      const isAlive = async pid =>
        (await run(transport, `kill -0 ${pid}`)).exitCode === 0;
      const outcome = await transport.cancel();

      // Whether OpenSSH signals root's commands depends on its version.
      const expected = username === 'root' ? /^(ended|noExitSeen)$/ : /^ended$/;
      expect(outcome).toMatch(name === 'Dropbear' ? 'shellEnded' : expected);
      expect([await isAlive(shell), await isAlive(child)]).toEqual([
        outcome === 'noExitSeen',
        outcome !== 'ended',
      ]);
    });

    it('stops a flood', async () => {
      const transport = await connect();
      const { stdout } = await startAndHear(transport, 'echo $$; exec yes');
      expect(await transport.cancel()).toMatch(/^(ended|shellEnded)$/);
      expect(
        await run(transport, `kill -0 ${parseInt(stdout())}`),
      ).toMatchObject({ exitCode: 1 });
    });

    it('is usable after fifteen stops, and ran each command once', async () => {
      const ids = join(server.folder, `stops-${username}`);
      let transport = await connect();
      const runAndStop = id => {
        const stop = () => void transport.cancel();
        return transport
          .exec(`echo ${id} >>${ids}; echo up; sleep 600`, stop, stop)
          .catch(error => error);
      };
      const expected = Array.from({ length: 15 }, (_, id) => String(id));
      for (const id of expected) {
        let error = await runAndStop(id);
        if (error.kind === 'closed' && !error.maybeSent) {
          transport = await connect();
          error = await runAndStop(id);
        }
        expect(error).toMatchObject({ kind: 'cancelled', maybeSent: true });
      }
      const { stdout } = await run(transport, `cat ${ids}`);
      expect(stdout.trim().split('\n')).toEqual(expected);
    });
  });

  it('ends at the exit status of `nohup job &`, and the job lives', async () => {
    const { transport } = await logIn(server);
    const [go, done] = ['go', 'done'].map(file => join(server.folder, file));
    // Dropbear closes a job's output by itself, so there the job cannot print.
    const leftJobAttached = name === 'OpenSSH';
    const work = leftJobAttached ? 'seq 200000' : 'true';
    const job = `until [ -e ${go} ]; do sleep 0.05; done; ${work} && touch ${done}`;
    expect(await run(transport, `nohup sh -c '${job}' &`)).toMatchObject({
      exitCode: 0,
      leftJobAttached,
    });
    await run(transport, `touch ${go}`);
    await until(() => existsSync(done));
  });

  it('keeps two busy streams whole and apart', async () => {
    const { transport } = await logIn(server);
    const numbers = execFileSync('seq', ['150000'], { encoding: 'utf8' });
    const { stdout, stderr } = await run(
      transport,
      'seq 150000 >&2 & seq 150000; wait',
    );
    expect([stdout === numbers, stderr === numbers]).toEqual([true, true]);
  });

  it('runs a forced command once a tap, and not for a spare channel or Stop', async () => {
    const key = makeKey();
    const count = join(server.folder, 'forced');
    const command = `echo $SSH_ORIGINAL_COMMAND >>${count}; echo up; sleep 600`;
    const forced = await forThisTest(
      startServer({ authorizedKeys: [`command="${command}" ${key.public}`] }),
    );
    const { transport } = await logIn(forced, {
      authType: 'key',
      credential: { secret: key.private },
    });
    await startAndHear(transport, 'deploy now');
    expect(await transport.cancel()).toBe(
      name === 'Dropbear' ? 'shellEnded' : 'noExitSeen',
    );
    await transport.probe();
    expect(readFileSync(count, 'utf8')).toBe('deploy now\n');
  });

  it('cuts no output that follows the exit status on a slow link', async () => {
    const { transport } = await logIn(
      await behindProxy(server, { roundTripMs: 700 }),
    );
    const { stdout, leftJobAttached } = await run(
      transport,
      'head -c 300000 /dev/zero',
    );
    expect([stdout.length, leftJobAttached]).toEqual([300_000, false]);
  });

  it('has the result of a run that ended while the app was paused', async () => {
    const { transport, closed } = await logIn(server);
    transport.setKeepAlive(1);
    const { result, stdout } = await startAndHear(
      transport,
      'echo up; sleep 0.5; echo done',
    );
    const ended = jest.fn();
    result.then(ended);
    const caughtByThePause = transport.probe();
    pauseJavaScript(3500);
    await Promise.all([caughtByThePause, transport.probe()]);
    expect(stdout()).toBe('up\ndone\n');
    expect(ended).toHaveBeenCalledWith({
      exitCode: 0,
      signal: null,
      leftJobAttached: false,
    });
    expect(closed).not.toHaveBeenCalled();
  });

  describe('round trips to the first output', () => {
    async function connectSlowly(login = {}) {
      const slow = await behindProxy(server, { roundTripMs: 300 });
      const { transport } = await logIn(slow, login);
      const [link] = slow.links();
      async function tap(since = link.trips()) {
        let trips;
        const count = () => (trips ??= link.trips() - since);
        await transport.exec('echo ok', count, count);
        return trips;
      }
      return { transport, link, tap };
    }

    it.each(logins)('are 6 from cold with %s', async (_name, login) => {
      const { tap } = await connectSlowly(login);
      expect(await tap(0)).toBe(6);
    });

    it('are 1 when connected, 2 after a quiet spell, and 1 if warmed', async () => {
      const { transport, link, tap } = await connectSlowly();
      await transport.probe();
      expect(await tap()).toBe(1);

      await transport.probe();
      shiftClock(60_000);
      expect(await tap()).toBe(2);

      await transport.probe();
      shiftClock(60_000);
      const before = link.trips();
      transport.warm();
      await until(() => link.trips() > before);
      expect(await tap()).toBe(1);
    });
  });
});
