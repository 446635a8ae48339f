import type { CommandButton } from '../../model/button';
import type { Host } from '../../model/host';
import type { LogEntry } from '../../model/logEntry';
import { findHost, targetHost } from '../../model/records';
import type { Services } from '../../services/types';
import { describeFailure, isKind, unlessAborted } from '../failures';
import { type Link, OFFLINE } from '../handshake';
import type { Lock } from '../lock';
import type { Log } from '../log';
import type { Notices } from '../notices';
import type { Prompts, RunQuestion } from '../prompts';
import type { RecordsStore } from '../records';
import type { Sessions } from '../sessions';
import type { Board } from './board';
import type { Claims } from './claims';
import { type Ending, failed, stopped, WINDOWS_FOLDER } from './endings';
import { execute } from './execute';
import { openReport, type Report } from './report';

export interface FlowParts {
  services: Services;
  records: RecordsStore;
  notices: Notices;
  prompts: Prompts;
  lock: Lock;
  sessions: Sessions;
  log: Log;
  board: Board;
  claims: Claims;
}

/** One tap: at most one run, on the host shown. `last` is the run it repeats. */
export async function runButton(
  parts: FlowParts,
  button: CommandButton,
  last?: LogEntry,
): Promise<void> {
  const { records, notices, lock, sessions, claims } = parts;

  // 1. Resolve the host, and hold it: prompts and connecting count as busy.
  const host = targetHost(records.state.getState(), button);
  if (!host) return notices.show('No active host. Choose one on Home first.');
  const claim = claims.take(host);
  if (!claim) return notices.show('A command is already running');
  const { signal } = claim;

  try {
    // 2. Gate.
    if (button.requireBiometric) {
      if (!(await lock.confirmOwner(`Run ${button.label} on ${host.name}`)))
        return;
    }

    // 3. Confirm.
    const lastHostName =
      last && last.hostId !== host.id ? last.hostName : undefined;
    if (button.confirmBeforeRun || lastHostName !== undefined) {
      const question = { kind: 'run', button, host, lastHostName } as const;
      if (!(await confirm(parts, question, signal))) return;
    }
    if (signal.aborted || wasEdited(records, host)) return;

    // 4 to 6. Connect, execute and stream.
    const limitSec =
      button.timeoutSec ?? records.state.getState().settings.commandTimeoutSec;
    const report = openReport(parts.board, parts.log, {
      button,
      host,
      limitSec,
    });
    const ending = await connectAndSend(parts, report, signal);
    sessions.rest(host.id);
    if (!ending) return report.withdraw();

    // 7. Log. The host is free for the next tap without waiting for that.
    claim.release();
    if (ending.status !== 'aborted') {
      parts.services.haptics.play(
        ending.status === 'success' ? 'success' : 'failure',
      );
    }
    await report.end(ending);
  } finally {
    claim.finish();
  }
}

function confirm(
  { services, sessions, claims, prompts }: FlowParts,
  question: RunQuestion,
  signal: AbortSignal,
): Promise<boolean> {
  const { button, host } = question;
  sessions.linkTo(host.id)?.transport.warm();
  // A passed gate must not wait for whoever picks the phone up next.
  const stopWatching = services.appPhase.subscribe(phase => {
    if (button.requireBiometric && phase === 'background')
      void claims.abort(host.id);
  });
  return prompts.ask(question, signal).finally(stopWatching);
}

/** Null if the connection was called off, as by Cancel at the trust prompt. */
async function connectAndSend(
  { sessions, services, records }: FlowParts,
  report: Report,
  stop: AbortSignal,
): Promise<Ending | null> {
  const { run } = report;
  const connect = (): Promise<Link> =>
    unlessAborted(sessions.connect(run.host.id), stop);

  async function send({ transport, isWindows }: Link): Promise<Ending> {
    if (isWindows && run.button.workingDir !== null) return WINDOWS_FOLDER;
    await unlessAborted(report.begin(), stop);
    if (stop.aborted) return stopped('notSent');
    return execute(run, transport, services, stop);
  }

  let link: Link | undefined;
  try {
    link = await connect();
    return await send(link).catch(async (error: unknown) => {
      if (!isKind(error, 'closed') || stop.aborted) throw error;
      // The link had died unnoticed and the command never left. This is the
      // only retry that there is.
      sessions.disconnect(run.host.id);
      return send(await connect());
    });
  } catch (error) {
    if (!isKind(error, 'cancelled')) return failed(describeFailure(error));
    if (!link && (!stop.aborted || wasEdited(records, run.host))) return null;
    return services.online.current() ? stopped('notSent') : failed(OFFLINE);
  }
}

function wasEdited(records: RecordsStore, host: Host): boolean {
  return (
    findHost(records.state.getState(), host.id)?.updatedAt !== host.updatedAt
  );
}
