import type { Scrollback } from './Scrollback';
import { characterBoundary, plainText, withText } from './text';
import type { Line, Span } from './types';

/** A longer line is folded, since a list lays out each of its rows whole. */
const ROW_CHARACTERS = 400;

/** Cuts ranges out of `spans`, in rising order, joining pieces of one style. */
function spanCutter(
  spans: readonly Span[],
): (from: number, to: number) => Span[] {
  let index = 0;
  let spanStart = 0;
  return (from, to) => {
    const pieces: Span[] = [];
    let last: Span | undefined;
    while (from < to) {
      const span = spans[index]!;
      const spanEnd = spanStart + span.text.length;
      if (spanEnd > from) {
        const text = span.text.slice(from - spanStart, to - spanStart);
        if (last && isSameStyle(last, span)) last.text += text;
        else pieces.push((last = withText(span, text)));
        from += text.length;
      }
      if (spanEnd <= from) {
        index++;
        spanStart = spanEnd;
      }
    }
    return pieces;
  };
}

function isSameStyle(a: Span, b: Span): boolean {
  return a.color === b.color && a.bold === b.bold && a.isStderr === b.isStderr;
}

function isSameRow(a: Line, b: Line): boolean {
  return (
    a.key === b.key &&
    a.spans.length === b.spans.length &&
    a.spans.every((span, index) => {
      const other = b.spans[index]!;
      return span.text === other.text && isSameStyle(span, other);
    })
  );
}

function startOfLastLines(text: string, count: number): number {
  let lineEnd = text.length - 1;
  for (let found = 0; found < count; found++) {
    if (lineEnd <= 0) return 0;
    lineEnd = text.lastIndexOf('\n', lineEnd - 1);
  }
  return lineEnd + 1;
}

/**
 * Lays out the last `limit` lines after `origin`, where a row starts. A row's
 * key is its position. One that has begun to leave the scrollback is left out.
 */
function layOut(scrollback: Scrollback, origin: number, limit: number): Line[] {
  const base = Math.max(origin, scrollback.start);
  const spans = scrollback.spansFrom(base);
  const text = plainText(spans);
  const cut = spanCutter(spans);
  const rows: Line[] = [];
  let at = startOfLastLines(text, limit) || origin - base;
  while (at < text.length) {
    const lineFeed = text.indexOf('\n', at);
    const lineEnd = lineFeed < 0 ? text.length : lineFeed;
    if (at === lineEnd) rows.push({ key: base + at, spans: [] });
    if (at < 0) at += Math.ceil(-at / ROW_CHARACTERS) * ROW_CHARACTERS;
    for (let from = characterBoundary(text, at); from < lineEnd;) {
      const fold = at + ROW_CHARACTERS;
      const to = fold < lineEnd ? characterBoundary(text, fold) : lineEnd;
      rows.push({ key: base + at, spans: cut(from, to) });
      at = fold;
      from = to;
    }
    at = lineEnd + 1;
  }
  return rows;
}

/** The last `limit` rows, reusing those of `previous` that have not changed. */
export function updateRows(
  previous: readonly Line[],
  scrollback: Scrollback,
  limit: number,
): Line[] {
  const { start, clearedAt, firstLineStart } = scrollback;
  const changedAt = scrollback.takeChange();
  const kept = previous.filter(row => row.key >= start && row.key >= clearedAt);
  // The last row to start before the change may have grown.
  let settled = kept.length - 1;
  while (settled >= 0 && kept[settled]!.key >= changedAt) settled--;
  const origin = kept[settled]?.key ?? Math.max(firstLineStart, clearedAt);
  const fresh = layOut(scrollback, origin, limit);
  kept.splice(Math.max(0, settled)).forEach((old, index) => {
    const row = fresh[index];
    if (row && isSameRow(old, row)) fresh[index] = old;
  });
  return kept.concat(fresh).slice(-limit);
}
