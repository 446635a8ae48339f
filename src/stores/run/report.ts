import { describeCommand } from '../../model/button';
import type { LogEntry } from '../../model/logEntry';
import { newId } from '../../model/records';
import { adviceFor } from '../../output/advice';
import type { Log } from '../log';
import type { Board, Run } from './board';
import { APP_CLOSED, type Ending } from './endings';
import { createLiveOutput } from './liveOutput';

const CHECKPOINT_MS = 5000;

/** Tells the panel and the log what becomes of one run. */
export interface Report {
  run: Run;
  /** Puts the run in the log before it is sent. Never rejects. */
  begin(): Promise<void>;
  /** Shows the ending at once, and resolves when the log has it too. */
  end(ending: Ending): Promise<void>;
  /** For a run that the user called off before it began: leaves no trace. */
  withdraw(): void;
}

export function openReport(
  board: Board,
  log: Log,
  subject: Pick<Run, 'button' | 'host' | 'limitSec'>,
): Report {
  const { button, host } = subject;
  const output = createLiveOutput();
  const run: Run = {
    ...subject,
    id: newId(),
    output,
    progress: { phase: 'connecting' },
  };
  let since = Date.now();
  let checkpoints: ReturnType<typeof setInterval> | undefined;
  board.add(run);

  function toEntry({ status, exitCode, errorMessage }: Ending): LogEntry {
    return {
      id: run.id,
      buttonId: button.id,
      buttonLabel: button.label,
      hostId: host.id,
      hostName: host.name,
      command: describeCommand(button),
      startedAt: new Date(since).toISOString(),
      durationMs: Math.max(0, Date.now() - since),
      status,
      exitCode,
      output: output.transcript.tail(),
      errorMessage,
    };
  }

  // A full disk must not stand between the user and their server. If the final
  // write fails too, the panel says so.
  function draft(entry = toEntry(APP_CLOSED)): Promise<void> {
    return log.draft(entry).catch(() => {});
  }

  async function end(ending: Ending): Promise<void> {
    clearInterval(checkpoints);
    output.end();
    let entry = toEntry(ending);
    const advice = ending.advice ?? adviceFor(entry);
    const show = (shown: LogEntry, isUnlogged = false): void =>
      board.advance(run, { phase: 'ended', entry: shown, advice, isUnlogged });

    if (ending.settled) {
      show({ ...entry, errorMessage: 'Asking the server to end the command…' });
      void draft(entry);
      entry = { ...entry, errorMessage: (await ending.settled).errorMessage };
    }
    show(entry);
    await log.save(entry).catch(() => show(entry, true));
  }

  return {
    run,
    begin() {
      since = Date.now();
      checkpoints ??= setInterval(() => void draft(), CHECKPOINT_MS);
      board.advance(run, { phase: 'running', since });
      return draft();
    },
    end,
    withdraw: () => board.remove(run),
  };
}
