import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CommandButton } from '../../model/button';
import type { Host } from '../../model/host';
import type { LogEntry, RunStatus } from '../../model/logEntry';
import type { LiveOutput } from './liveOutput';

export type RunProgress =
  | { phase: 'connecting' }
  | { phase: 'running'; since: number }
  | {
      phase: 'ended';
      entry: LogEntry;
      advice: string | null;
      isUnlogged: boolean;
    };

export interface Run {
  id: string;
  /** The button and the host as they were at the tap. */
  button: CommandButton;
  host: Host;
  limitSec: number;
  output: LiveOutput;
  progress: RunProgress;
}

export type ButtonActivity = 'running' | RunStatus;

export interface BoardState {
  /** The latest run of each host, oldest first. */
  runs: Run[];
  shownId: string | null;
  /** By button id: what its tile shows. */
  activity: Record<string, ButtonActivity | undefined>;
}

/** What the output panel and the tiles show. */
export interface Board {
  state: StoreApi<BoardState>;
  add(run: Run): void;
  advance(run: Run, progress: RunProgress): void;
  remove(run: Run): void;
  show(runId: string): void;
}

export function shownRun({ runs, shownId }: BoardState): Run | undefined {
  return runs.find(run => run.id === shownId) ?? runs.at(-1);
}

export function isLive(run: Run): boolean {
  return run.progress.phase !== 'ended';
}

export function createBoard(): Board {
  const state = createStore<BoardState>(() => ({
    runs: [],
    shownId: null,
    activity: {},
  }));

  function set(runs: Run[], { button }: Run, latest?: RunStatus): void {
    // One button can be running on two hosts, if it was pinned in between.
    const isRunning = runs.some(
      run => run.button.id === button.id && isLive(run),
    );
    state.setState(({ activity }) => ({
      runs,
      activity: { ...activity, [button.id]: isRunning ? 'running' : latest },
    }));
  }

  return {
    state,
    add(run) {
      const others = state
        .getState()
        .runs.filter(({ host }) => host.id !== run.host.id);
      set([...others, run], run);
      state.setState({ shownId: run.id });
    },
    advance(run, progress) {
      const { runs } = state.getState();
      // Late news of a run that a newer one has replaced.
      if (!runs.some(({ id }) => id === run.id)) return;
      set(
        runs.map(old => (old.id === run.id ? { ...old, progress } : old)),
        run,
        progress.phase === 'ended' ? progress.entry.status : undefined,
      );
    },
    remove: run =>
      set(
        state.getState().runs.filter(({ id }) => id !== run.id),
        run,
      ),
    show: shownId => state.setState({ shownId }),
  };
}
