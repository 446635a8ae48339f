import { startCountdown } from './countdown';
import { Deferred } from './deferred';
import { type Failure, sshError } from './failures';
import type { Link } from './link';
import type { Channel } from './ssh2Types';
import type { CancelOutcome, ExecResult, OutputListener } from './transport';

/** Silence after the exit status that shows the output to be complete. */
const QUIET_MS = 300;
/** A background job that never falls silent gets this many spells. */
const MAX_QUIET_SPELLS = 8;
/** The wait for an exit after TERM, and again after closing the channel. */
const STOP_MS = 1000;

/** One command, from before it is sent to its true ending. */
export class RemoteCommand {
  private readonly link: Link;
  private readonly ending = new Deferred<ExecResult>();
  /** Settles when the channel or the link closes. */
  private readonly gone = new Deferred<void>();
  private readonly stopListening: () => void;
  /** Null once the ending is settled; later output is read and dropped. */
  private listeners: Record<'stdout' | 'stderr', OutputListener> | null;
  /** Set from the moment that the exec request may have left. */
  private channel: Channel | null = null;
  private exit: Omit<ExecResult, 'leftJobAttached'> | null = null;
  private chunks = 0;

  constructor(link: Link, stdout: OutputListener, stderr: OutputListener) {
    this.link = link;
    this.listeners = { stdout, stderr };
    this.stopListening = link.onClose(failure => {
      this.settle(failure);
      this.gone.resolve();
    });
  }

  get result(): Promise<ExecResult> {
    return this.ending.promise;
  }

  isSettled(): boolean {
    return this.listeners === null;
  }

  send(channel: Channel, command: string): void {
    this.channel = channel;
    channel.on('data', bytes => this.deliver('stdout', bytes));
    channel.stderr.on('data', bytes => this.deliver('stderr', bytes));
    channel.on('exit', (exitCode, signal) => {
      this.exit = { exitCode, signal: signal ?? null };
      void this.awaitLastOutput();
    });
    channel.on('close', () => {
      this.stopListening();
      this.settle();
      this.gone.resolve();
    });
    this.link.client.execOn(channel, command, error => {
      // Output or an exit status shows that it ran, even with no reply.
      if (!error || this.exit || this.chunks > 0) return;
      if (channel.incoming.state === 'closed') {
        this.link.close('noChannel');
      } else {
        this.settle('execRefused');
        channel.close();
      }
    });
    channel.eof();
  }

  async cancel(): Promise<CancelOutcome> {
    const { channel, link } = this;
    const hadExited = this.exit !== null;
    this.settle('cancelled');
    if (!channel) {
      this.stopListening();
      return 'notSent';
    }
    // A signal now could only hit a job that was meant to stay.
    if (hadExited) return 'ended';

    // Left open for a moment, the channel lets a trap print as it cleans up,
    // and shows by its end that no child still holds the output.
    channel.signal('TERM');
    await this.waitForServer(STOP_MS);
    if (this.exit && link.isReady() && !this.isOutputHeld()) {
      return link.server.signalsShellOnly ? 'shellEnded' : 'ended';
    }
    if (link.isReady()) channel.close();
    if (!this.exit) await this.waitForServer(STOP_MS);
    return this.exit ? 'shellEnded' : 'noExitSeen';
  }

  private deliver(stream: 'stdout' | 'stderr', bytes: Uint8Array): void {
    this.chunks += 1;
    this.listeners?.[stream](bytes);
  }

  /** Output can follow the exit status, and after `job &` no close comes. */
  private async awaitLastOutput(): Promise<void> {
    for (let spell = 0; spell < MAX_QUIET_SPELLS; spell++) {
      if (this.isSettled()) return;
      const before = this.chunks;
      await this.waitForServer(QUIET_MS);
      if (this.chunks === before) break;
    }
    this.settle();
  }

  /**
   * Waits for `ms` and then a round trip, so that a slow link is not mistaken
   * for a silent command. Returns early if the channel or the link closes.
   */
  private async waitForServer(ms: number): Promise<void> {
    const answered = new Deferred<void>();
    const wait = startCountdown(ms, () => {
      this.link.ping().then(answered.resolve, () => answered.resolve());
    });
    await Promise.race([answered.promise, this.gone.promise]);
    wait.stop();
  }

  private isOutputHeld(): boolean {
    return this.link.isReady() && this.channel?.incoming.state === 'open';
  }

  /** An exit status that has arrived outranks whatever went wrong after it. */
  private settle(failure?: Failure): void {
    this.listeners = null;
    if (failure && !this.exit) {
      this.ending.reject(sshError(failure, this.channel !== null));
    } else {
      this.ending.resolve({
        ...(this.exit ?? { exitCode: null, signal: null }),
        leftJobAttached: this.isOutputHeld(),
      });
    }
  }
}
