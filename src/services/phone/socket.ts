import { Buffer } from 'buffer';
import TcpSocket from 'react-native-tcp-socket';
import { Duplex } from 'readable-stream';
import type { SshSocket } from '../../ssh/platform';

type Done = (error?: Error | null) => void;

/**
 * ssh2 needs a stream, and tcp-socket is only an event emitter. Android crashes
 * on any call but `destroy` to a socket that it has closed, so `isOpen` guards
 * them, and reading is never paused.
 */
class PhoneSocket extends Duplex implements SshSocket {
  connecting = true;
  private isOpen = false;
  private readonly tcp: TcpSocket.Socket;

  constructor(host: string, port: number, timeoutMs: number) {
    super();
    // Without a timeout a dial can hold one of Android's two socket threads for
    // minutes. iOS rounds it down to whole seconds.
    const connectTimeout = Math.ceil(timeoutMs / 1000) * 1000;
    this.tcp = TcpSocket.createConnection({ host, port, connectTimeout }, () =>
      this.onConnect(),
    );
    this.tcp.on('data', bytes => this.push(bytes));
    this.tcp.on('error', error => this.destroy(error));
    this.tcp.on('end', () => this.hangUp());
    this.tcp.on('close', () => this.hangUp());
    // A write that was under way may never be answered.
    this.on('end', () => this.destroy());
  }

  private onConnect(): void {
    if (this.tcp.destroyed) return;
    this.connecting = false;
    this.isOpen = true;
    this.tcp.setNoDelay(true);
    this.emit('connect');
  }

  private hangUp(): void {
    this.isOpen = false;
    this.tcp.destroy();
    this.push(null);
  }

  /** ssh2 writes a packet in pieces. Joined, they leave in one segment. */
  override write(chunk: Uint8Array | string): boolean {
    this.cork();
    queueMicrotask(() => this.uncork());
    return super.write(chunk);
  }

  override _writev(writes: { chunk: Uint8Array }[], done: Done): void {
    if (!this.isOpen) return done(new Error('The socket is not open'));
    const bytes = Buffer.concat(writes.map(({ chunk }) => chunk));
    this.tcp.write(bytes, undefined, done);
  }

  override _final(done: Done): void {
    this.hangUp();
    done();
  }

  override _destroy(
    error: Error | null,
    done: (error: Error | null) => void,
  ): void {
    this.hangUp();
    done(error);
  }

  /** Data is pushed as it arrives. */
  override _read(): void {}
}

export function dial(host: string, port: number, timeoutMs: number): SshSocket {
  return new PhoneSocket(host, port, timeoutMs);
}
