import { StreamDecoder } from './StreamDecoder';
import type { StreamName } from './types';

export interface Chunk {
  stream: StreamName;
  bytes: Uint8Array;
}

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
  let redrawn: StreamName | null = null;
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
