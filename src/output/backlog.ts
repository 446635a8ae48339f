import { StreamDecoder } from './StreamDecoder';
import type { Chunk } from './types';

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;

/** Enough for several frames of a progress bar, so that its colours settle. */
const REDRAW_BYTES = 2048;

/** The end of a chunk from a carriage return on, if that redraws the line. */
function findRedraw({ stream, bytes }: Chunk): Uint8Array | null {
  const start = bytes.indexOf(
    CARRIAGE_RETURN,
    Math.max(0, bytes.length - REDRAW_BYTES),
  );
  if (start < 0) return null;
  const redraw = bytes.subarray(start);
  const spans = new StreamDecoder(stream).write(redraw);
  return spans.some(span => /[^\r]/.test(span.text)) ? redraw : null;
}

/**
 * The newest `limit` bytes, passing over chunks that a later one redraws.
 * `isWhole` says that nothing else was left out.
 */
export function newestChunks(
  backlog: readonly Chunk[],
  limit: number,
): { chunks: Chunk[]; isWhole: boolean } {
  const chunks: Chunk[] = [];
  let redrawn: Chunk['stream'] | null = null;
  let room = limit;
  for (let index = backlog.length - 1; index >= 0 && room > 0; index--) {
    const chunk = backlog[index]!;
    const isWithinLine = !chunk.bytes.includes(LINE_FEED);
    if (isWithinLine && chunk.stream === redrawn) continue;
    const redraw = isWithinLine ? findRedraw(chunk) : null;
    redrawn = redraw ? chunk.stream : null;
    const bytes = (redraw ?? chunk.bytes).subarray(-room);
    chunks.push({ stream: chunk.stream, bytes });
    room -= bytes.length;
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
