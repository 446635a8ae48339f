import type { LogEntry } from '../../model/logEntry';
import { describeSeconds } from '../../model/wording';
import type { CancelOutcome, ExecResult } from '../../ssh/transport';

/** How a run ended, in words that claim no more than the app knows. */
export interface Ending extends Pick<
  LogEntry,
  'status' | 'exitCode' | 'errorMessage'
> {
  advice?: string;
  /** After a Stop or a timeout: the ending once the server has had its say. */
  settled?: Promise<Ending>;
}

export function failed(errorMessage: string): Ending {
  return { status: 'failed', exitCode: null, errorMessage };
}

export const APP_CLOSED = failed('The app closed before the command finished.');

export const WINDOWS_FOLDER = failed(
  'Not run: a working directory cannot be set on a Windows server. Put the cd in the command instead.',
);

export const NETWORK_LOST = failed(
  'This device lost its network, so the outcome is unknown. The command may still be running on the server.',
);

export function linkLost(wasAway: boolean): Ending {
  return failed(
    wasAway
      ? 'The connection was lost while the app was in the background, so the outcome is unknown.'
      : 'The connection was lost before the command finished, so the outcome is unknown. A reboot looks like this.',
  );
}

export function exited({
  exitCode,
  signal,
  leftJobAttached,
}: ExecResult): Ending {
  if (exitCode === null) {
    return failed(
      signal
        ? `Killed by ${signal}.`
        : 'The server gave no exit code, so the outcome is unknown.',
    );
  }
  return {
    status: exitCode === 0 ? 'success' : 'failed',
    exitCode,
    errorMessage: null,
    advice: leftJobAttached
      ? 'A background job still writes to this connection and may die with it. Add >bot.log 2>&1 before the &.'
      : undefined,
  };
}

const FATES: Record<CancelOutcome, string> = {
  notSent: 'The command was never sent.',
  ended: 'The command ended on the server.',
  shellEnded:
    'Its shell ended, but what it started may still be running on the server.',
  noExitSeen: 'It may still be running on the server.',
};

export function stopped(outcome: CancelOutcome): Ending {
  return {
    status: 'aborted',
    exitCode: null,
    errorMessage: `Stopped. ${FATES[outcome]}`,
  };
}

export function timedOut(limitSec: number, outcome: CancelOutcome): Ending {
  return {
    status: 'timeout',
    exitCode: null,
    errorMessage: `Timed out after ${describeSeconds(limitSec)}. ${FATES[outcome]}`,
  };
}
