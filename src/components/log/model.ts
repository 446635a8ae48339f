import type { LogRow } from '../../model/logEntry';

export type LogItem =
  | { kind: 'day'; key: string; title: string }
  | {
      kind: 'run';
      key: string;
      row: LogRow;
      isFirst: boolean;
      isLast: boolean;
    };

export function describeDay(iso: string): string {
  const date = new Date(iso);
  const today = new Date();
  const yesterday = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() - 1,
  );
  if (date.toDateString() === today.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return date.toLocaleDateString(undefined, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: date.getFullYear() === today.getFullYear() ? undefined : 'numeric',
  });
}

export function describeTime(iso: string, second?: '2-digit'): string {
  return new Date(iso).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    second,
  });
}

/** Puts a heading before each day, and marks where each day's card ends. */
export function withDayHeadings(rows: LogRow[]): LogItem[] {
  const days = rows.map(row => new Date(row.startedAt).toDateString());
  return rows.flatMap((row, index): LogItem[] => {
    const isFirst = days[index] !== days[index - 1];
    const isLast = days[index] !== days[index + 1];
    const item: LogItem = { kind: 'run', key: row.id, row, isFirst, isLast };
    return isFirst
      ? [
          {
            kind: 'day',
            key: `day ${row.id}`,
            title: describeDay(row.startedAt),
          },
          item,
        ]
      : [item];
  });
}

const BLOCK_LINES = 25;
const BLOCK_LENGTH = 2000;

/** Cuts output into pieces that a list can lay out one at a time. */
export function toBlocks(output: string): string[] {
  const blocks: string[] = [];
  let lines: string[] = [];
  let length = 0;
  for (const line of output.replace(/\n$/, '').split('\n')) {
    const parts =
      line.length > BLOCK_LENGTH
        ? line.match(new RegExp(`[^]{1,${BLOCK_LENGTH}}`, 'gu'))
        : null;
    for (const part of parts ?? [line]) {
      if (lines.length === BLOCK_LINES || length >= BLOCK_LENGTH) {
        blocks.push(lines.join('\n'));
        lines = [];
        length = 0;
      }
      lines.push(part);
      length += part.length;
    }
  }
  return [...blocks, lines.join('\n')];
}
