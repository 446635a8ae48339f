import { StreamDecoder } from './StreamDecoder';
import type { Chunk, StreamName } from './types';

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;

/** A line this long may be a progress bar, and worth passing over. */
const LONG_LINE_BYTES = 2048;
/** More than the codes with which a bar's last frame may tidy up. */
const FRAME_BYTES = 32;

/** The end of a line from a carriage return on, if that redraws the line. */
function findRedraw(stream: StreamName, line: Uint8Array): Uint8Array | null {
  const start = line.lastIndexOf(
    CARRIAGE_RETURN,
    Math.max(0, line.length - FRAME_BYTES),
  );
  if (start < 0) return null;
  const redraw = line.subarray(start);
  const spans = new StreamDecoder(stream).write(redraw);
  return spans.some(span => /[^\r\n]/.test(span.text)) ? redraw : null;
}

/** The last few lines of `bytes`, or else the end of its last line. */
function lastPiece(
  stream: StreamName,
  bytes: Uint8Array,
  isWholeChunk: boolean,
): { piece: Uint8Array; isRedraw: boolean } {
  const end = bytes.subarray(-LONG_LINE_BYTES);
  const lineStart = end.indexOf(LINE_FEED) + 1;
  if (lineStart > 0 && lineStart < end.length) {
    return { piece: end.subarray(lineStart), isRedraw: false };
  }
  const isLong = end.length === LONG_LINE_BYTES || (isWholeChunk && !lineStart);
  const redraw = isLong ? findRedraw(stream, end) : null;
  return { piece: redraw ?? end, isRedraw: redraw !== null };
}

/**
 * The newest `limit` bytes, passing over what a long line redraws. `isWhole`
 * says that nothing else was left out.
 */
export function newestChunks(
  backlog: readonly Chunk[],
  limit: number,
): { chunks: Chunk[]; isWhole: boolean } {
  const chunks: Chunk[] = [];
  let redrawn: StreamName | null = null;
  let room = limit;
  for (let index = backlog.length - 1; index >= 0 && room > 0; index--) {
    const { stream, bytes } = backlog[index]!;
    for (let end = bytes.length; end > 0 && room > 0;) {
      if (stream === redrawn) end = bytes.lastIndexOf(LINE_FEED, end - 1) + 1;
      if (end === 0) break;
      const rest = bytes.subarray(0, end);
      const { piece, isRedraw } = lastPiece(stream, rest, end === bytes.length);
      chunks.push({ stream, bytes: piece.subarray(-room) });
      redrawn = isRedraw ? stream : null;
      room -= piece.length;
      end -= piece.length;
    }
  }
  return { chunks: chunks.reverse(), isWhole: room > 0 };
}

/** Marks what comes before the last `lines` lines as unseen. */
export function markUnseen(chunks: Chunk[], lines: number): Chunk[] {
  let found = 0;
  for (let index = chunks.length - 1; index >= 0; index--) {
    const { stream, bytes } = chunks[index]!;
    let at = bytes.length;
    while (at > 0 && (at = bytes.lastIndexOf(LINE_FEED, at - 1)) >= 0) {
      if (++found <= lines) continue;
      return [
        ...chunks.slice(0, index).map(chunk => ({ ...chunk, isUnseen: true })),
        { stream, bytes: bytes.subarray(0, at), isUnseen: true },
        { stream, bytes: bytes.subarray(at) },
        ...chunks.slice(index + 1),
      ];
    }
  }
  return chunks;
}
