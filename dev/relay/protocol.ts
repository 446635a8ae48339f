// One WebSocket carries one transport or one key check. Calls and replies are
// JSON text; output is a binary frame of a stream byte and then the bytes.
import { KeyError, SshError } from '../../src/ssh/errors';
import type { SshService } from '../../src/ssh/service';
import type { ExecResult, SshTransport } from '../../src/ssh/transport';

export interface Calls
  extends
    Omit<SshTransport, 'exec' | 'onClosed'>,
    Pick<SshService, 'checkKey'> {
  exec(command: string): Promise<ExecResult>;
}

export type PageMessage =
  /** A call with no id wants no reply. */
  | { type: 'call'; id?: number; method: keyof Calls; args: unknown[] }
  | { type: 'consumed'; cost: number };

type PackedError =
  | Pick<SshError, 'kind' | 'message' | 'maybeSent'>
  | Pick<KeyError, 'field' | 'message'>;

export type RelayMessage =
  | { type: 'resolved'; id: number; value: unknown }
  | { type: 'rejected'; id: number; error: PackedError }
  | { type: 'progress'; fraction: number }
  | { type: 'linkLost' };

export const STDOUT = 1;
export const STDERR = 2;

/** The relay stops reading from a server while the page owes this much. */
export const OUTPUT_WINDOW = 64 * 1024;

/** Each frame is a task for the page, so tiny ones count for more than bytes. */
export function frameCost(frame: Uint8Array): number {
  return frame.length + 256;
}

export function packError(error: unknown, method: keyof Calls): PackedError {
  if (error instanceof KeyError || error instanceof SshError) {
    return { ...error, message: error.message };
  }
  // An unexpected error's own message could quote a secret.
  return {
    kind: 'closed',
    message: `The preview's relay could not carry out "${method}".`,
    maybeSent: method === 'exec',
  };
}

export function unpackError(error: PackedError): Error {
  return 'field' in error
    ? new KeyError(error.field, error.message)
    : new SshError(error.kind, error.message, error.maybeSent);
}
