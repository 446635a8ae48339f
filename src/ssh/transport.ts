import type { Credential, Host, HostKey } from '../model/host';

export type SshTarget = Pick<
  Host,
  'address' | 'port' | 'username' | 'authType' | 'hostKeyType'
>;

export interface ServerInfo {
  isWindows: boolean;
}

export interface ExecResult {
  /** Null when a signal ended the command, or the server reported no status. */
  exitCode: number | null;
  /** Such as `SIGKILL`. */
  signal: string | null;
  /** The command exited, but a background job still holds its output open. */
  leftJobAttached: boolean;
}

/**
 * What became of a cancelled command. `shellEnded` is from a server that
 * signals only the shell, so its children may live on.
 */
export type CancelOutcome = 'notSent' | 'ended' | 'shellEnded' | 'noExitSeen';

export type OutputListener = (bytes: Uint8Array) => void;

/**
 * One connection to one host, used once: after it closes, make another.
 * Every rejection is an `SshError`.
 */
export interface SshTransport {
  /** Resolves with the server's key. Nothing secret has been sent. */
  connect(
    target: SshTarget,
    credential: Credential,
    timeoutSec: number,
  ): Promise<HostKey>;
  /** The only way on: rejects with `hostkey` unless this is the server's key. */
  authenticate(trustedFingerprint: string): Promise<ServerInfo>;
  /** Takes effect at once; 0 turns keep-alive off, as it is at first. */
  setKeepAlive(intervalSec: number): void;
  /** A hint that `exec` may follow, so its link check can be done by then. */
  warm(): void;
  /**
   * One round trip with a short deadline. What the server sent earlier has
   * been delivered when it resolves; the connection is closed when it rejects.
   */
  probe(): Promise<void>;
  /**
   * Runs one command with no PTY and stdin closed, checking a quiet link
   * first. A rejection's `maybeSent` says whether the request may have left.
   */
  exec(
    command: string,
    onStdout: OutputListener,
    onStderr: OutputListener,
  ): Promise<ExecResult>;
  /**
   * Sends TERM, then closes the channel. `exec` settles at once: with the exit
   * status if that had arrived, or else as `cancelled`. Never rejects.
   */
  cancel(): Promise<CancelOutcome>;
  /** Safe at any time. Pending calls reject as `cancelled`. */
  disconnect(): void;
  /** Fires once if an authenticated link is lost, but not for `disconnect`. */
  onClosed(listener: () => void): void;
}
