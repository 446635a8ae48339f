export type AnsiColor =
  'red' | 'green' | 'yellow' | 'blue' | 'magenta' | 'cyan' | 'grey' | 'white';

export type StreamName = 'stdout' | 'stderr';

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
