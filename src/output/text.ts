import { Buffer } from 'buffer';
import type { Span } from './types';

export const TAIL_BYTES = 65_536;
const MARKER = '[Earlier output truncated]\n';

export function plainText(spans: readonly Span[]): string {
  return spans.map(span => span.text).join('');
}

/** `index`, or the next one if `index` would divide a surrogate pair. */
export function characterBoundary(text: string, index: number): number {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00 ? index + 1 : index;
}

/** As much of the end of `text` as the log keeps, marked if any is missing. */
export function tailOf(text: string, isAlreadyCut: boolean): string {
  const bytes = Buffer.from(text);
  if (!isAlreadyCut && bytes.length <= TAIL_BYTES) return text;
  let start = Math.max(0, bytes.length - (TAIL_BYTES - MARKER.length));
  while (((bytes[start] ?? 0) & 0xc0) === 0x80) start++;
  // Decoding what is dropped is less work than decoding what is kept.
  return MARKER + text.slice(bytes.toString('utf8', 0, start).length);
}
