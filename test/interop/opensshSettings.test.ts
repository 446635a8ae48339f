import { setTimeout as sleep } from 'node:timers/promises';
import {
  behindProxy,
  dial,
  forThisTest,
  logIn,
  run,
  until,
} from '../contract/harness';
import { startOpenSsh } from '../support/sshServerDaemons';

const serve = (...settings: string[]) =>
  forThisTest(startOpenSsh({ settings }));
const wrong = { credential: { secret: crypto.randomUUID() } };

it.each([
  'MaxSessions 1',
  'MaxAuthTries 1',
  'RekeyLimit 64K',
  'Ciphers aes256-gcm@openssh.com',
  'Ciphers aes256-ctr\nMACs hmac-sha2-512-etm@openssh.com',
  'Ciphers aes128-ctr\nMACs hmac-sha2-256',
  'KexAlgorithms ecdh-sha2-nistp256',
  'KexAlgorithms diffie-hellman-group14-sha256',
])('runs one command after another with %j', async setting => {
  const { transport, closed } = await logIn(await serve(setting));
  for (let turn = 0; turn < 12; turn++) {
    const { stdout, exitCode } = await run(
      transport,
      'head -c 100000 /dev/zero',
    );
    expect([stdout.length, exitCode]).toEqual([100_000, 0]);
  }
  expect(closed).not.toHaveBeenCalled();
});

it.each([
  'ChannelTimeout *=1s',
  'ClientAliveInterval 1\nClientAliveCountMax 1',
])('runs after an idle spell with %j', async setting => {
  const { transport } = await logIn(await serve(setting));
  await sleep(3500);
  expect(await run(transport, 'echo ok')).toMatchObject({ stdout: 'ok\n' });
});

it('gives the password by keyboard-interactive', async () => {
  const server = await serve(
    'UsePAM yes',
    'KbdInteractiveAuthentication yes',
    'PasswordAuthentication no',
  );
  const { transport } = await logIn(server);
  expect(await run(transport, 'id -un')).toMatchObject({ stdout: 'ops\n' });
  await expect(logIn(server, wrong)).rejects.toThrow(
    'Check the username and password',
  );
});

it.each([
  ['PasswordAuthentication no', {}, 'Password login is off'],
  ['PubkeyAuthentication no', { authType: 'key' }, 'Key login is off'],
  [
    'AuthenticationMethods publickey,password',
    { authType: 'key' },
    'second factor',
  ],
  ['MaxAuthTries 1', wrong, 'Authentication refused'],
  ['PermitRootLogin no', { username: 'root' }, 'Authentication refused'],
  ['Ciphers chacha20-poly1305@openssh.com', {}, 'no encryption algorithm'],
])('explains a failure under %s', async (setting, login, advice) => {
  await expect(logIn(await serve(setting), login)).rejects.toThrow(advice);
});

it('waits for a server that is slow to set up the login', async () => {
  const pamRules = ['session required pam_exec.so /bin/sleep 4'];
  const server = await forThisTest(
    startOpenSsh({ settings: ['UsePAM yes'], pamRules }),
  );
  const { transport } = await logIn(server);
  expect(await run(transport, 'echo ok')).toMatchObject({ stdout: 'ok\n' });
});

it('sends nothing when the account may open no session', async () => {
  const { transport } = await logIn(await serve('MaxSessions 0'));
  await expect(run(transport, 'true')).rejects.toMatchObject({
    kind: 'closed',
    maybeSent: false,
  });
});

it('is closed when the prompt outlasts LoginGraceTime', async () => {
  const server = await behindProxy(await serve('LoginGraceTime 2'));
  const { transport, hostKey } = dial(server);
  const { fingerprint } = await hostKey;
  await until(() => server.links().length === 0);
  await expect(transport.authenticate(fingerprint)).rejects.toMatchObject({
    kind: 'closed',
  });
});
