import { setTimeout as sleep } from 'node:timers/promises';
import { inspect } from 'node:util';
import { nodePlatform } from '../../dev/server/nodeSsh';
import { createSshService } from '../../src/ssh/createSshService';
import { fingerprintOf, makeKey } from '../support/keys';
import { startTestServer } from '../support/sshServer';
import { behindProxy, dial, forThisTest, logIn, run, until } from './harness';

const serve = (options = {}) => forThisTest(startTestServer(options));

const serveLogins = onLogin =>
  serve({
    onConnection: connection =>
      connection
        .removeAllListeners('authentication')
        .on('authentication', onLogin),
  });

it('asks for the platform once, at first use', () => {
  const platform = jest.fn(nodePlatform);
  const ssh = createSshService(platform);
  expect(platform).not.toHaveBeenCalled();
  ssh.createTransport();
  ssh.createTransport();
  expect(platform).toHaveBeenCalledTimes(1);
});

describe.each(['OpenSSH_9.2', 'SomeRouter_1.0'])(
  'what leaves for %s',
  ident => {
    const KEXINIT = 20;
    const KEX_ECDH_INIT = 30;

    /** The type of each packet. An encrypted one would add a stray entry. */
    function packetTypes(sent: Buffer) {
      const types = [];
      for (
        let at = sent.indexOf('\n') + 1;
        at < sent.length;
        at += 4 + sent.readUInt32BE(at)
      ) {
        types.push(sent[at + 5]);
      }
      return types;
    }

    it.each([
      ['Cancel', 'password', transport => transport.disconnect()],
      ['Cancel', 'key', transport => transport.disconnect()],
      [
        'a mismatch',
        'password',
        transport => transport.authenticate('SHA256:x').catch(() => {}),
      ],
      [
        'a mismatch',
        'key',
        transport => transport.authenticate('SHA256:x').catch(() => {}),
      ],
    ])(
      'is the key exchange alone, before Trust and after %s (%s)',
      async (_name, authType, refuse) => {
        const sent = [];
        const server = await behindProxy(await serve({ ident }), {
          onChunk: (chunk, from) => from === 'client' && sent.push(chunk),
        });
        const { transport, hostKey } = dial(server, { authType });
        const { fingerprint } = await hostKey;
        await sleep(100);
        await refuse(transport);
        await expect(transport.authenticate(fingerprint)).rejects.toThrow();
        await until(() => server.links().length === 0);
        expect(packetTypes(Buffer.concat(sent))).toEqual([
          KEXINIT,
          KEX_ECDH_INIT,
        ]);
      },
    );
  },
);

describe('host keys', () => {
  it('prefers the stored type after the server adds another', async () => {
    const keys = {
      'ssh-ed25519': makeKey(),
      'ssh-rsa': makeKey('rsa'),
      'ecdsa-sha2-nistp256': makeKey('ecdsa'),
    };
    const server = await serve({
      hostKeys: Object.values(keys).map(key => key.private),
    });
    expect((await dial(server).hostKey).keyType).toBe('ssh-ed25519');
    for (const [keyType, key] of Object.entries(keys)) {
      const { transport, hostKey } = dial(server, { hostKeyType: keyType });
      const fingerprint = fingerprintOf(key.public);
      expect(await hostKey).toEqual({ keyType, fingerprint });
      await transport.authenticate(fingerprint);
    }
  });

  it('stops the timeout while the user reads the fingerprint', async () => {
    const server = await serve();
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    const { transport, hostKey } = dial(server, { timeoutSec: 5 });
    const { fingerprint } = await hostKey;
    jest.advanceTimersByTime(60_000);
    await expect(transport.authenticate(fingerprint)).resolves.toBeDefined();
  });

  it('starts the timeout again on Trust', async () => {
    const server = await serveLogins(() => {});
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    const { transport, hostKey } = dial(server, { timeoutSec: 5 });
    const login = transport.authenticate((await hostKey).fingerprint);
    jest.advanceTimersByTime(5000);
    await expect(login).rejects.toMatchObject({ kind: 'timeout' });
  });
});

describe('keyboard-interactive', () => {
  const hidden = { prompt: 'Password: ', echo: false };
  const visible = { prompt: 'Code: ', echo: true };

  async function servePrompts(rounds, accepts = true) {
    const answers = [];
    const server = await serveLogins(async login => {
      if (login.method === 'keyboard-interactive') {
        for (const round of rounds) {
          const given = await new Promise(resolve =>
            login.prompt(round, resolve),
          );
          if (Array.isArray(given)) answers.push(...given);
        }
        if (accepts) return login.accept();
      }
      login.reject(['keyboard-interactive']);
    });
    return { server, answers };
  }

  it('answers one hidden prompt, and empty rounds with nothing', async () => {
    const { server, answers } = await servePrompts([[], [hidden], []]);
    await logIn(server);
    expect(answers).toEqual([server.password]);
  });

  it('reports a wrong password', async () => {
    const { server, answers } = await servePrompts([[hidden]], false);
    await expect(logIn(server)).rejects.toThrow(
      'Check the username and password',
    );
    expect(answers).toHaveLength(1);
  });

  it.each([
    ['a second prompt', [[hidden], [hidden]], 1],
    ['two prompts at once', [[hidden, hidden]], 0],
    ['a visible prompt', [[visible]], 0],
  ])('keeps the password from %s', async (_name, rounds, sent) => {
    const { server, answers } = await servePrompts(rounds);
    await expect(logIn(server)).rejects.toThrow('second factor');
    expect(answers).toHaveLength(sent);
  });
});

describe('each failure names its next step', () => {
  it.each([
    ['Password login is off', 'password', login => login.reject(['publickey'])],
    [
      'Password login is off',
      'password',
      login => login.reject(['keyboard-interactive']),
    ],
    ['Key login is off', 'key', login => login.reject(['password'])],
    ['authorized_keys', 'key', login => login.reject(['publickey'])],
    ['second factor', 'key', login => login.reject(['password'], true)],
    [
      'has expired',
      'password',
      login => login.requestChange('New: ', () => {}),
    ],
  ])('%s', async (advice, authType, onLogin) => {
    await expect(
      logIn(await serveLogins(onLogin), { authType }),
    ).rejects.toThrow(new RegExp(`^Authentication refused.*${advice}`));
  });

  it('no shared algorithm', async () => {
    const server = await serve({ algorithms: { cipher: ['aes128-cbc'] } });
    await expect(logIn(server)).rejects.toThrow(
      /^Host unreachable.*no encryption algorithm/,
    );
  });

  it('a server that hangs up at once', async () => {
    const server = await behindProxy(await serve(), {
      onChunk: (_chunk, from, link) => from === 'client' && link.cut(),
    });
    await expect(logIn(server)).rejects.toThrow(/^Host unreachable.*handshake/);
  });

  it('a saved key that is not a private key', async () => {
    const server = await serve();
    const credential = { secret: server.key.public };
    await expect(
      logIn(server, { authType: 'key', credential }),
    ).rejects.toThrow('Paste it again');
  });
});

it('signs at once, with no "none" request and no key query', async () => {
  const logins = [];
  const server = await serve({
    onConnection: connection =>
      connection.on('authentication', login => logins.push(login)),
  });
  await logIn(server, { authType: 'key' });
  expect(logins.map(login => [login.method, !!login.signature])).toEqual([
    ['publickey', true],
  ]);
});

it('lets go of the credential once logged in', async () => {
  const server = await serve();
  const { transport, hostKey } = dial(server);
  const { fingerprint } = await hostKey;
  const isHeld = () =>
    inspect(transport, { depth: 6 }).includes(server.password);
  expect(isHeld()).toBe(true);
  await transport.authenticate(fingerprint);
  expect(isHeld()).toBe(false);
  expect(await run(transport, 'true')).toMatchObject({ exitCode: 0 });
});
