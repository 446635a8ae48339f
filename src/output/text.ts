import { Buffer } from 'buffer';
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
  // Encoding is slow on the phone, and most output has no need of it.
  if (/^[\t\n -~]*$/.test(text)) return text.slice(-limit);
  const bytes = Buffer.from(text);
  let start = Math.max(0, bytes.length - limit);
  while (((bytes[start] ?? 0) & 0xc0) === 0x80) start++;
  return text.slice(bytes.toString('utf8', 0, start).length);
}

/** As much of the end of `text` as the log keeps, marked if any is missing. */
export function tailOf(text: string, isAlreadyCut: boolean): string {
  if (!isAlreadyCut && lastBytes(text, TAIL_BYTES) === text) return text;
  return MARKER + lastBytes(text, TAIL_BYTES - MARKER.length);
}
