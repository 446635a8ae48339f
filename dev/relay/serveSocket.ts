import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';
import { createSshService } from '../../src/ssh/createSshService';
import type { OutputListener } from '../../src/ssh/transport';
import { nodePlatform, nodeSsh } from '../server/nodeSsh';
import {
  type Calls,
  frameCost,
  OUTPUT_WINDOW,
  packError,
  type PageMessage,
  type RelayMessage,
  STDERR,
  STDOUT,
} from './protocol';

/** RFC 6455 §7.4.1. */
const POLICY_VIOLATION = 1008;

/** The dev process's end of the relay: runs the real client for one socket. */
export function serveSocket(page: WebSocket): void {
  const pageGone = new AbortController();
  let server: Socket | undefined;
  let owed = 0;

  const send = (message: RelayMessage): void =>
    page.send(JSON.stringify(message));
  // Waits a turn, so that the calls which this ending settled are answered.
  const finish = (): void => void setImmediate(() => page.close());

  const { crypto, dial } = nodePlatform();
  const transport = createSshService(() => ({
    crypto,
    dial: (...args) => (server = dial(...args).on('close', finish)),
  })).createTransport();
  transport.onClosed(() => send({ type: 'linkLost' }));

  // A paused socket fills the SSH window, which holds the command itself back.
  const forward =
    (stream: number): OutputListener =>
    bytes => {
      const frame = Buffer.concat([Uint8Array.of(stream), bytes]);
      page.send(frame);
      owed += frameCost(frame);
      if (owed >= OUTPUT_WINDOW) server?.pause();
    };

  const calls: Calls = {
    connect: (...args) => transport.connect(...args),
    authenticate: fingerprint => transport.authenticate(fingerprint),
    setKeepAlive: intervalSec => transport.setKeepAlive(intervalSec),
    warm: () => transport.warm(),
    probe: () => transport.probe(),
    exec: command => transport.exec(command, forward(STDOUT), forward(STDERR)),
    cancel: () => transport.cancel(),
    disconnect() {
      transport.disconnect();
      server?.resume();
      finish();
    },
    checkKey: (pasted, passphrase) =>
      nodeSsh.checkKey(pasted, passphrase, {
        signal: pageGone.signal,
        onProgress: fraction => send({ type: 'progress', fraction }),
      }),
  };

  async function receive(text: string): Promise<void> {
    const message = JSON.parse(text) as PageMessage;
    if (message.type === 'consumed') {
      owed -= message.cost;
      if (owed < OUTPUT_WINDOW) server?.resume();
      return;
    }
    const { id, method, args } = message;
    if (!Object.hasOwn(calls, method)) throw new Error('No such call');
    const call = calls[method].bind(calls) as (...args: unknown[]) => unknown;
    if (id === undefined) return void (await call(...args));
    try {
      send({ type: 'resolved', id, value: await call(...args) });
    } catch (error) {
      send({ type: 'rejected', id, error: packError(error, method) });
    }
  }

  page.on('message', (data: Buffer) => {
    receive(data.toString()).catch(() => page.close(POLICY_VIOLATION));
  });
  page.on('error', () => page.terminate());
  page.on('close', () => {
    pageGone.abort();
    calls.disconnect();
  });
}
