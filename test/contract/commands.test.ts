import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startTestServer } from '../support/sshServer';
import {
  behindProxy,
  forThisTest,
  logIn,
  run,
  shiftClock,
  start,
  startAndHear,
  until,
} from './harness';

async function connect(serverOptions = {}, proxyOptions = {}) {
  const server = await behindProxy(
    await forThisTest(startTestServer(serverOptions)),
    proxyOptions,
  );
  const { transport, closed } = await logIn(server);
  // By its answer, the spare channel is open too.
  await transport.probe();
  const path = (name: string) => join(server.folder, name);
  return { transport, closed, link: server.links()[0], path };
}

const withSessions = onSession => ({
  onConnection: connection =>
    connection.removeAllListeners('session').on('session', onSession),
});

describe('output', () => {
  const numbers = Array.from({ length: 200_000 }, (_, n) => `${n + 1}\n`).join(
    '',
  );

  it.each(['aes128-gcm@openssh.com', 'aes128-ctr'])(
    'stays whole when its chunks are kept (%s)',
    async cipher => {
      const { transport, path } = await connect({
        algorithms: { cipher: [cipher] },
      });
      writeFileSync(path('numbers'), numbers);
      const { stdout, stderr } = await run(
        transport,
        'cat numbers >&2 & cat numbers; wait',
      );
      expect([stdout === numbers, stderr === numbers]).toEqual([true, true]);
    },
  );

  it('has no terminal, and stdin is closed', async () => {
    const seen = [];
    const { transport } = await connect(
      withSessions(accept =>
        accept()
          .on('pty', () => seen.push('pty'))
          .on('exec', (acceptExec, _reject, { command }) => {
            seen.push(command);
            const channel = acceptExec();
            channel.resume().on('end', () => channel.end());
          }),
      ),
    );
    expect(await run(transport, ' read é\n')).toMatchObject({
      exitCode: null,
      signal: null,
    });
    expect(seen).toEqual([' read é\n']);
  });
});

describe('a background job', () => {
  it('is not waited for even if it never falls silent', async () => {
    const { transport } = await connect();
    expect(
      await run(transport, 'while echo tick; do sleep 0.05; done &'),
    ).toMatchObject({ exitCode: 0, leftJobAttached: true });
  });

  it('can go on printing, unheard, after its command has ended', async () => {
    const { transport, path } = await connect();
    const job =
      'until [ -e go ]; do sleep 0.05; done; head -c 2000000 /dev/zero && touch done';
    const { result, stdout } = start(transport, `(${job}) &`);
    await result;
    await run(transport, 'touch go');
    await until(() => existsSync(path('done')));
    expect(stdout()).toBe('');
  });

  it.each(['Stop', 'a lost link'])(
    'keeps its exit status through %s',
    async event => {
      const { transport, link } = await connect(
        withSessions(accept =>
          accept().on('exec', acceptExec => {
            const channel = acceptExec();
            channel.exit(0);
            channel.write('late');
          }),
        ),
      );
      const interrupt = () =>
        event === 'Stop' ? transport.cancel() : link.cut();
      expect(await transport.exec('job &', interrupt, interrupt)).toMatchObject(
        { exitCode: 0 },
      );
    },
  );
});

describe('Stop', () => {
  it('settles at once, though nothing gets through', async () => {
    const { transport, link } = await connect();
    const { result } = await startAndHear(transport, 'echo up; sleep 600');
    link.stall();
    const outcome = transport.cancel();
    await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
    link.resume();
    expect(await outcome).toBe('ended');
  });

  it.each([
    ['ended', 'yes'],
    [
      'ended',
      'trap "echo bye; exit" TERM; echo up; while :; do sleep 0.1; done',
    ],
    ['noExitSeen', 'trap "" TERM; echo up; sleep 600'],
    ['shellEnded', '(trap "" TERM; echo up; sleep 600) & wait'],
  ])('gives %s for: %s', async (outcome, command) => {
    const { transport } = await connect();
    const { stdout } = await startAndHear(transport, command);
    const heard = stdout().length;
    expect(await transport.cancel()).toBe(outcome);
    expect(stdout().length).toBe(heard);
  });

  it('reaches the server when a disconnect follows at once', async () => {
    const { transport, path } = await connect();
    await startAndHear(
      transport,
      'exec 2>&-; trap "touch stopped; exit" TERM; echo up; while :; do sleep 0.1; done',
    );
    const outcome = transport.cancel();
    transport.disconnect();
    expect(await outcome).toBe('noExitSeen');
    await until(() => existsSync(path('stopped')));
  });
});

describe('the spare channel', () => {
  it('is asked for again after a refusal', async () => {
    let asked = 0;
    const { transport } = await connect({
      onConnection(connection) {
        const [open] = connection.listeners('session');
        connection
          .removeAllListeners('session')
          .on('session', (accept, reject) =>
            asked++ === 0 ? reject() : open(accept),
          );
      },
    });
    expect(await run(transport, 'echo ok')).toMatchObject({ stdout: 'ok\n' });
  });

  it('closes a link that has no channel to give', async () => {
    const { transport, closed } = await connect(
      withSessions((_accept, reject) => reject()),
    );
    expect(closed).not.toHaveBeenCalled();
    await expect(run(transport, 'true')).rejects.toMatchObject({
      kind: 'closed',
      maybeSent: false,
    });
    expect(closed).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['has been quiet', 6000],
    ['was heard before the clock was set back', -60_000],
  ])('is not used unchecked on a link that %s', async (_name, shiftMs) => {
    const { transport, link } = await connect();
    shiftClock(shiftMs);
    link.stall();
    const { result } = start(transport, 'true');
    await sleep(50);
    link.cut();
    await expect(result).rejects.toMatchObject({
      kind: 'closed',
      maybeSent: false,
    });
  });

  describe('closed by the server', () => {
    async function connectAndClose() {
      let closeSpare;
      const connected = await connect({
        // ssh2's server has no public call to close a session that is idle.
        onConnection: connection =>
          (closeSpare = () => connection._protocol.channelClose(0)),
      });
      closeSpare();
      return connected;
    }

    it('is replaced', async () => {
      const { transport } = await connectAndClose();
      await transport.probe();
      expect(await run(transport, 'echo ok')).toMatchObject({ stdout: 'ok\n' });
    });

    it('is not retried if the command had already left', async () => {
      const { transport } = await connectAndClose();
      await expect(run(transport, 'true')).rejects.toMatchObject({
        kind: 'closed',
        maybeSent: true,
      });
    });
  });
});

describe('timers', () => {
  async function connectOnFakeTimers() {
    const sent = jest.fn();
    const connected = await connect(
      {},
      { onChunk: (_chunk, from) => from === 'client' && sent() },
    );
    sent.mockClear();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'performance'] });
    return { ...connected, sent };
  }

  it('close a link whose keep-alive goes unanswered, and then stop', async () => {
    const { transport, link, closed } = await connectOnFakeTimers();
    transport.setKeepAlive(30);
    link.stall();
    jest.advanceTimersByTime(44_000);
    expect(closed).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1000);
    expect(closed).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('send keep-alives until they are turned off', async () => {
    const { transport, sent, closed } = await connectOnFakeTimers();
    transport.setKeepAlive(5);
    jest.advanceTimersByTime(5000);
    await until(() => sent.mock.calls.length === 1);
    transport.setKeepAlive(0);
    await transport.probe();
    jest.advanceTimersByTime(10_000);
    await sleep(50);
    expect(sent).toHaveBeenCalledTimes(2);
    expect(closed).not.toHaveBeenCalled();
  });

  it('give a probe its time again after a pause', async () => {
    const { transport, link } = await connectOnFakeTimers();
    link.stall();
    const probe = transport.probe();
    jest.advanceTimersByTime(2900);
    jest.setSystemTime(Date.now() + 60_000);
    jest.advanceTimersByTime(2900);
    link.resume();
    await expect(probe).resolves.toBeUndefined();
  });

  it('put no deadline on a running command for a touch', async () => {
    const { transport, link, closed } = await connectOnFakeTimers();
    await startAndHear(transport, 'echo up; sleep 600');
    link.stall();
    jest.advanceTimersByTime(6000);
    transport.warm();
    jest.advanceTimersByTime(6000);
    expect(closed).not.toHaveBeenCalled();
  });
});
