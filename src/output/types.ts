export type AnsiColor =
  'red' | 'green' | 'yellow' | 'blue' | 'magenta' | 'cyan' | 'grey' | 'white';

export type StreamName = 'stdout' | 'stderr';

export interface Chunk {
  stream: StreamName;
  bytes: Uint8Array;
  /** Too far back for the panel: only the log's plain text needs it. */
  isUnseen?: boolean;
}

export interface Span {
  text: string;
  color: AnsiColor | null;
  bold: boolean;
  isStderr: boolean;
}

/** One row of the panel: a line, or a part of a long one. A blank has no spans. */
export interface Line {
  key: number;
  spans: readonly Span[];
}

export interface Snapshot {
  lines: readonly Line[];
  /** Whether earlier output has left the scrollback. */
  isCut: boolean;
}
