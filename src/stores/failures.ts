import { SshError, type SshErrorKind } from '../ssh/errors';

export function cancelled(): SshError {
  return new SshError('cancelled', 'Cancelled');
}

export function isKind(error: unknown, kind: SshErrorKind): boolean {
  return error instanceof SshError && error.kind === kind;
}

/** Only an SshError's message is known to hold no secret. */
export function describeFailure(error: unknown): string {
  return error instanceof SshError
    ? error.message
    : 'Something went wrong inside Thumbshell.';
}

/** Stops waiting, as `cancelled`, the moment the signal aborts. */
export function unlessAborted<Value>(
  work: Promise<Value>,
  signal: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) reject(cancelled());
    signal.addEventListener('abort', () => reject(cancelled()));
    work.then(resolve, reject);
  });
}
