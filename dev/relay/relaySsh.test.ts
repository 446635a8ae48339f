import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket, WebSocketServer } from 'ws';
import { KeyError, SshError } from '../../src/ssh/errors';
import {
  behindProxy,
  dial,
  forThisTest,
  logIn,
  run,
  start,
  startAndHear,
  until,
} from '../../test/contract/harness';
import { makeKey } from '../../test/support/keys';
import { startTestServer } from '../../test/support/sshServer';
import { createDevice } from '../device/device';
import { OUTPUT_WINDOW } from './protocol';
import { createRelaySsh } from './relaySsh';
import { serveSocket } from './serveSocket';

const ENDLESS = 'echo up; sleep 600';

async function startRelay() {
  const relay = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(relay.on('connection', serveSocket), 'listening');
  const pageSockets = [];
  async function dialRelay() {
    pageSockets.push(new WebSocket(`ws://127.0.0.1:${relay.address().port}`));
    return pageSockets.at(-1);
  }
  const device = createDevice(new Map());
  const cut = () => relay.clients.forEach(socket => socket.terminate());
  return {
    ssh: createRelaySsh(dialRelay, device.watch('online')),
    device,
    pageSockets,
    openSockets: () => relay.clients.size,
    cut,
    stop() {
      cut();
      relay.close();
    },
  };
}

async function setUp() {
  const server = await behindProxy(await forThisTest(startTestServer()));
  return { server, ...(await forThisTest(startRelay())) };
}

async function loggedIn() {
  const world = await setUp();
  return { ...world, ...(await logIn(world.server, { ssh: world.ssh })) };
}

describe('a command', () => {
  it('delivers all of both streams, in order, before its status', async () => {
    const { transport } = await loggedIn();
    const result = await run(transport, 'seq 300000; echo err >&2; exit 3');
    const lines = result.stdout.trimEnd().split('\n');
    expect(lines).toHaveLength(300_000);
    expect(lines.every((line, at) => line === `${at + 1}`)).toBe(true);
    expect([result.stderr, result.exitCode]).toEqual(['err\n', 3]);
  });

  it('can be stopped, which leaves the link usable', async () => {
    const { transport } = await loggedIn();
    const { result } = await startAndHear(transport, ENDLESS);
    await expect(run(transport, 'true')).rejects.toThrow('already running');
    await expect(transport.cancel()).resolves.toBe('ended');
    await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
    expect((await run(transport, 'echo again')).stdout).toBe('again\n');
  });

  it('is not called unsent when Stop crosses with its exit', async () => {
    const { transport, pageSockets } = await loggedIn();
    const outcome = new Promise(resolve =>
      pageSockets[0].prependOnceListener('message', () =>
        resolve(transport.cancel()),
      ),
    );
    expect((await run(transport, 'true')).exitCode).toBe(0);
    await expect(outcome).resolves.toBe('ended');
  });

  it('is held back while the page does not keep up', async () => {
    const { transport, pageSockets } = await loggedIn();
    const { stdout } = start(transport, 'yes');
    const held = jest.spyOn(pageSockets[0], 'send').mockImplementation();
    await until(() => held.mock.calls.length > 0);
    await sleep(300);
    expect(stdout().length).toBeLessThan(4 * OUTPUT_WINDOW);

    const receipts = held.mock.calls.flat();
    held.mockRestore();
    receipts.forEach(receipt => pageSockets[0].send(receipt));
    await until(() => stdout().length > 20 * OUTPUT_WINDOW);
    await expect(transport.cancel()).resolves.not.toBe('notSent');
  });
});

describe.each([
  ['the WebSocket', world => world.cut()],
  ['the server', world => world.server.links()[0].cut()],
  ['the network', world => world.device.change({ online: false })],
])('losing %s', (_what, lose) => {
  it('fails a running command as maybe sent, and the next as not', async () => {
    const world = await loggedIn();
    const { result } = await startAndHear(world.transport, ENDLESS);
    lose(world);
    const lost = maybeSent => ({ kind: 'closed', maybeSent });
    await expect(result).rejects.toMatchObject(lost(true));
    await expect(run(world.transport, ':')).rejects.toMatchObject(lost(false));
    await until(() => world.openSockets() + world.server.links().length === 0);
    expect(world.closed).toHaveBeenCalledTimes(1);
  });
});

describe('a connection', () => {
  it.each([true, false])('ends quietly (mid-run: %s)', async midRun => {
    const { transport, server, openSockets, closed } = await loggedIn();
    if (midRun) await startAndHear(transport, ENDLESS);
    transport.disconnect();
    await until(() => openSockets() + server.links().length === 0);
    expect(closed).not.toHaveBeenCalled();
  });

  it('fails with the real client’s typed error', async () => {
    const { server, ssh, openSockets } = await setUp();
    const login = logIn(server, { ssh, credential: { secret: 'wrong' } });
    await expect(login).rejects.toBeInstanceOf(SshError);
    await expect(login).rejects.toMatchObject({ kind: 'auth' });
    await until(() => openSockets() === 0);
  });

  it('cannot be made offline', async () => {
    const { server, ssh, device } = await setUp();
    device.change({ online: false });
    const { hostKey } = dial(server, { ssh });
    await expect(hostKey).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('says so when the dev process has gone', async () => {
    const { server, ssh, stop } = await setUp();
    stop();
    await expect(dial(server, { ssh }).hostKey).rejects.toThrow('npm run dev');
  });

  it.each(['{', 'null', '{"type":"call","method":"constructor","args":[]}'])(
    'is closed by the message %s',
    async message => {
      const { pageSockets } = await loggedIn();
      pageSockets[0].send(message);
      const [code] = await once(pageSockets[0], 'close');
      expect(code).toBe(1008);
    },
  );
});

describe('checking a key', () => {
  const passphrase = crypto.randomUUID();
  const key = makeKey('ed25519', { passphrase, rounds: 8 }).private;

  it('reports progress, then the key', async () => {
    const { ssh } = await forThisTest(startRelay());
    const onProgress = jest.fn();
    const checked = await ssh.checkKey(key, passphrase, { onProgress });
    expect(checked.keyType).toBe('ed25519');
    expect(onProgress).toHaveBeenCalledWith(expect.any(Number));
  });

  it('names the field at fault', async () => {
    const check = (await forThisTest(startRelay())).ssh.checkKey(key, '');
    await expect(check).rejects.toBeInstanceOf(KeyError);
    await expect(check).rejects.toMatchObject({ field: 'passphrase' });
  });

  it('can be aborted', async () => {
    const { ssh, openSockets } = await forThisTest(startRelay());
    const controller = new AbortController();
    const check = ssh.checkKey(key, passphrase, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(check).rejects.toMatchObject({ kind: 'cancelled' });
    await until(() => openSockets() === 0);
  });
});
