import type { Span } from './types';

export const TAIL_BYTES = 65_536;
const MARKER = '[Earlier output truncated]\n';

export function plainText(spans: readonly Span[]): string {
  return spans.map(span => span.text).join('');
}

/** Spelt out, since a spread takes several times as long without a JIT. */
export function withText({ color, bold, isStderr }: Span, text: string): Span {
  return { text, color, bold, isStderr };
}

/** `index`, or the next one if `index` would divide a surrogate pair. */
export function characterBoundary(text: string, index: number): number {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00 ? index + 1 : index;
}

/** The longest end of `text` that fits in `limit` bytes of UTF-8. */
function lastBytes(text: string, limit: number): string {
  let room = limit;
  for (let index = text.length - 1; index >= 0; index--) {
    const unit = text.charCodeAt(index);
    // Each half of a surrogate pair stands for two of its four bytes.
    room -=
      unit < 0x80 ? 1 : unit < 0x800 || (unit & 0xf800) === 0xd800 ? 2 : 3;
    if (room < 0) return text.slice(characterBoundary(text, index + 1));
  }
  return text;
}

/** As much of the end of `text` as the log keeps, marked if any is missing. */
export function tailOf(text: string, isAlreadyCut: boolean): string {
  if (!isAlreadyCut && lastBytes(text, TAIL_BYTES) === text) return text;
  return MARKER + lastBytes(text, TAIL_BYTES - MARKER.length);
}
