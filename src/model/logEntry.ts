export type RunStatus = 'success' | 'failed' | 'timeout' | 'aborted';

export interface LogEntry {
  id: string;
  buttonId: string | null;
  buttonLabel: string;
  hostId: string | null;
  hostName: string;
  /** As shown to the user: `cd <workdir> && <command>` when it has a folder. */
  command: string;
  startedAt: string;
  durationMs: number;
  status: RunStatus;
  exitCode: number | null;
  /** Plain text: the tail, at most 64 KB. */
  output: string;
  errorMessage: string | null;
}

/** An entry as a list shows it, without its output. */
export interface LogRow extends Pick<
  LogEntry,
  'id' | 'buttonLabel' | 'hostName' | 'startedAt' | 'durationMs' | 'status'
> {
  /** One short line of the output or command around the search match. */
  excerpt: string | null;
}

export interface LogFilter {
  text: string;
  /** `failed` takes in timeouts too. */
  status: 'all' | 'success' | 'failed';
  hostId: string | null;
}
