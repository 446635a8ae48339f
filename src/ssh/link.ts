import { type Countdown, startCountdown } from './countdown';
import { explainLoss, type Failure, type Phase, sshError } from './failures';
import type { SshSocket } from './platform';
import { serverTraits } from './serverTraits';
import type { Client } from './ssh2Types';

/** A server heard from this recently is taken to be there. */
export const FRESH_MS = 5000;
/** How long a server that owes a reply may be silent while the user waits. */
const REPLY_MS = 3000;
/** Time for the last packets, a TERM among them, to leave on disconnect. */
const LINGER_MS = 1000;

/** One socket and its ssh2 client: whether they live, and how they ended. */
export class Link {
  readonly client: Client;
  phase: Phase = 'dial';
  server = serverTraits('');
  /** Null while the link is open. */
  failure: Failure | null = null;
  /** PAM can keep a server busy long after it has accepted the login. */
  firstReplyMs = 0;
  private socket: SshSocket | null = null;
  private heardAt = 0;
  private readonly closeListeners = new Set<(failure: Failure) => void>();
  private readonly dataListeners = new Set<() => void>();

  constructor(client: Client) {
    this.client = client;
    const lose = (message = ''): void =>
      this.close(explainLoss(this.phase, message));
    client.on('error', error => lose(error.message));
    client.on('end', lose);
    client.on('close', lose);
    client.on('connect', () => (this.phase = 'handshake'));
    client.on('ident', ident => (this.server = serverTraits(ident)));
  }

  attach(socket: SshSocket): void {
    this.socket = socket;
    socket.on('data', () => {
      this.heardAt = Date.now();
      this.dataListeners.forEach(listener => listener());
    });
  }

  /** By the wall clock, since monotonic ones stand still while a phone sleeps. */
  isFresh(): boolean {
    const age = Date.now() - this.heardAt;
    return age >= 0 && age < FRESH_MS;
  }

  isReady(): boolean {
    return this.phase === 'ready' && this.failure === null;
  }

  /** Returns a function that removes the listener. */
  onClose(listener: (failure: Failure) => void): () => void {
    this.closeListeners.add(listener);
    return () => this.closeListeners.delete(listener);
  }

  /**
   * Sends a request and waits for its reply. Only silence closes the link,
   * since on a slow one the reply may be queued behind output.
   */
  request<T>(
    send: (reply: (value: T) => void) => void,
    silenceMs = REPLY_MS,
  ): Promise<T> {
    return new Promise((resolve, reject) => {
      if (this.failure) throw sshError(this.failure);
      let deadline: Countdown | undefined;
      const restart = (): void => {
        deadline?.stop();
        const ms = Math.max(silenceMs, this.firstReplyMs);
        deadline = startCountdown(ms, () => this.close('noAnswer'));
      };
      const finish = (): void => {
        deadline?.stop();
        this.dataListeners.delete(restart);
        stopListening();
      };
      const stopListening = this.onClose(failure => {
        finish();
        reject(sshError(failure));
      });
      this.dataListeners.add(restart);
      restart();
      send(value => {
        this.firstReplyMs = 0;
        finish();
        resolve(value);
      });
    });
  }

  ping(silenceMs?: number): Promise<void> {
    return this.request(reply => this.client.ping(() => reply()), silenceMs);
  }

  close(failure: Failure): void {
    if (this.failure) return;
    this.failure = failure;
    if (failure === 'cancelled' && this.phase === 'ready') {
      const linger = setTimeout(() => this.socket?.destroy(), LINGER_MS);
      this.socket?.on('close', () => clearTimeout(linger));
      this.client.end();
    } else {
      this.socket?.destroy();
    }
    this.closeListeners.forEach(listener => listener(failure));
    this.closeListeners.clear();
  }
}
