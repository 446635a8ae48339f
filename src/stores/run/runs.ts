import type { CommandButton } from '../../model/button';
import type { Host } from '../../model/host';
import type { LogEntry } from '../../model/logEntry';
import { findButton, targetHost } from '../../model/records';
import type { Unsubscribe } from '../../services/types';
import { type Board, createBoard, isLive, type Run } from './board';
import { createClaims } from './claims';
import { type FlowParts, runButton } from './flow';

/** On a fast network a command can finish between the halves of a double tap. */
export const DOUBLE_TAP_MS = 400;

export interface Runs extends Pick<Board, 'state' | 'show'> {
  /** At touch-down: checks an open link, so the tap need not wait for that. */
  anticipate(button: CommandButton): void;
  /** Resolves when the run is over and logged, or was called off. */
  tap(button: CommandButton): Promise<void>;
  /** The whole flow again, with the entry's button as it is now. */
  repeat(entry: LogEntry): Promise<void>;
  stop(hostId: string): Promise<void>;
  /** Asks before ending the host's run, if it has one. False if declined. */
  makeWay(host: Host, action: string): Promise<boolean>;
  clear(run: Run): void;
  start(): Unsubscribe;
}

export function createRuns(stores: Omit<FlowParts, 'board' | 'claims'>): Runs {
  const { services, records, notices, prompts, lock, sessions } = stores;
  const board = createBoard();
  const claims = createClaims();
  const tappedAt = new Map<string, number>();

  async function tap(button: CommandButton, last?: LogEntry): Promise<void> {
    if (lock.state.getState().isLocked) return;
    const host = targetHost(records.state.getState(), button);
    const sinceLast = Date.now() - (tappedAt.get(button.id) ?? 0);
    const isEcho = Math.abs(sinceLast) < DOUBLE_TAP_MS;
    tappedAt.set(button.id, Date.now());
    // On a busy host the flow refuses the echo itself, and says why.
    if (isEcho && host && !claims.isHeld(host.id)) return;
    await runButton({ ...stores, board, claims }, button, last);
  }

  function stop(hostId: string): Promise<void> {
    const finished = claims.abort(hostId);
    if (sessions.state.getState()[hostId]?.state === 'connecting') {
      sessions.disconnect(hostId);
    }
    return finished;
  }

  return {
    state: board.state,
    show: runId => board.show(runId),
    anticipate(button) {
      const host = targetHost(records.state.getState(), button);
      if (host) sessions.linkTo(host.id)?.transport.warm();
    },
    tap,
    async repeat(entry) {
      const button = findButton(records.state.getState(), entry.buttonId);
      if (button) await tap(button, entry);
      else notices.show('That button has been deleted.');
    },
    stop,
    async makeWay(host, action) {
      if (!claims.isHeld(host.id)) return true;
      const isAgreed = await prompts.warn({
        title: 'Stop the running command?',
        message: `A command is still running on ${host.name}.`,
        action,
      });
      if (!isAgreed) return false;
      // No new run may start on a connection that is about to close.
      claims.extend(host.id);
      await stop(host.id);
      return true;
    },
    clear(run) {
      if (isLive(run)) run.output.clear();
      else board.remove(run);
    },
    start() {
      const stopRecords = records.state.subscribe(now =>
        claims.abortOutdated(now),
      );
      const stopBoard = board.state.subscribe((now, before) => {
        const isBusy = now.runs.some(isLive);
        if (isBusy !== before.runs.some(isLive)) services.keepAwake.set(isBusy);
      });
      return () => {
        stopRecords();
        stopBoard();
      };
    },
  };
}
