import { Deferred } from '../../src/ssh/deferred';
import { SshError } from '../../src/ssh/errors';
import { sshError } from '../../src/ssh/failures';
import {
  type Calls,
  frameCost,
  OUTPUT_WINDOW,
  type PageMessage,
  type RelayMessage,
  unpackError,
} from './protocol';

/** Resolves with a socket that is still connecting. */
export type DialRelay = () => Promise<WebSocket>;

interface ChannelEvents {
  onOutput?(stream: number | undefined, bytes: Uint8Array): void;
  onProgress?(fraction: number): void;
  /** The link or the channel has ended. May be called for each. */
  onEnd?(): void;
}

interface PendingCall {
  method: keyof Calls;
  reply: Deferred<unknown>;
}

/** The page's end of one relay socket. */
export class Channel {
  private readonly events: ChannelEvents;
  private readonly pending = new Map<number, PendingCall>();
  private socket: WebSocket | null = null;
  /** Null from the moment that the socket opens. */
  private unsent: PageMessage[] | null = [];
  private ending: SshError | null = null;
  private lastId = 0;
  private consumed = 0;

  constructor(dial: DialRelay, events: ChannelEvents) {
    this.events = events;
    dial().then(
      socket => this.attach(socket),
      () => this.lose(),
    );
  }

  call<Method extends keyof Calls>(
    method: Method,
    ...args: Parameters<Calls[Method]>
  ): Promise<Awaited<ReturnType<Calls[Method]>>>;
  call(method: keyof Calls, ...args: unknown[]): Promise<unknown> {
    if (this.ending) return Promise.reject(sshError('linkLost'));
    const id = ++this.lastId;
    const reply = new Deferred<unknown>();
    this.pending.set(id, { method, reply });
    this.send({ type: 'call', id, method, args });
    return reply.promise;
  }

  /** A call that has no reply. */
  tell<Method extends keyof Calls>(
    method: Method,
    ...args: Parameters<Calls[Method]>
  ): void {
    this.send({ type: 'call', method, args });
  }

  hasOpened(): boolean {
    return this.unsent === null;
  }

  /** Rejects the calls that are still waiting, with this reason. */
  close(reason: SshError): void {
    if (this.ending) return;
    this.ending = reason;
    if (this.hasOpened()) this.socket?.close();
    for (const { method, reply } of this.pending.values()) {
      const maybeSent = method === 'exec' && this.hasOpened();
      reply.reject(new SshError(reason.kind, reason.message, maybeSent));
    }
    this.pending.clear();
    this.events.onEnd?.();
  }

  private attach(socket: WebSocket): void {
    this.socket = socket;
    socket.binaryType = 'arraybuffer';
    socket.onopen = () => {
      // Closing any earlier would have put a warning in the console.
      if (this.ending) return socket.close();
      const { unsent } = this;
      this.unsent = null;
      unsent?.forEach(message => this.send(message));
    };
    socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      if (this.ending) return;
      if (typeof data !== 'string') this.receiveOutput(new Uint8Array(data));
      else this.receive(JSON.parse(data) as RelayMessage);
    };
    socket.onerror = socket.onclose = () => this.lose();
  }

  private lose(): void {
    this.close(
      this.hasOpened()
        ? sshError('linkLost')
        : new SshError(
            'unreachable',
            'The preview’s relay did not answer. Check that “npm run dev” is still running.',
          ),
    );
  }

  private send(message: PageMessage): void {
    if (this.unsent) this.unsent.push(message);
    else if (this.socket && this.socket.readyState === this.socket.OPEN) {
      this.socket.send(JSON.stringify(message));
    }
  }

  private receive(message: RelayMessage): void {
    if (message.type === 'linkLost') return this.events.onEnd?.();
    if (message.type === 'progress') {
      return this.events.onProgress?.(message.fraction);
    }
    const reply = this.pending.get(message.id)?.reply;
    this.pending.delete(message.id);
    if (message.type === 'resolved') reply?.resolve(message.value);
    else reply?.reject(unpackError(message.error));
  }

  private receiveOutput(frame: Uint8Array): void {
    this.events.onOutput?.(frame[0], frame.subarray(1));
    this.consumed += frameCost(frame);
    // Asking for more only when a whole window is spent leaves the page idle
    // for a round trip, in which it paints and takes input.
    if (this.consumed < OUTPUT_WINDOW) return;
    this.send({ type: 'consumed', cost: this.consumed });
    this.consumed = 0;
  }
}
