import { markUnseen, newestChunks } from './backlog';
import { updateRows } from './rows';
import { Scrollback, SCROLLBACK_CHARACTERS } from './Scrollback';
import { characterBoundary, plainText, tailOf } from './text';
import type { Chunk, Snapshot, StreamName } from './types';

/** The panel holds this many rows, or fewer if they pass 65,536 characters. */
export const SCROLLBACK_LINES = 1000;

/** Bytes wait undecoded until they are read, or until there are this many. */
const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;
const MAX_BACKLOG_CHUNKS = 1024;

/** Decoding is slow on a phone, so no read reaches further back than this. */
export const MAX_DECODED_BYTES = 160 * 1024;

/** Enough to fill a screen, and to tell how much of a flood is text. */
const GLIMPSE_BYTES = 6144;
const GLIMPSE_LINES = 80;

/**
 * Decoding that starts mid-stream may start inside a character or an escape
 * sequence, so this many of its first characters must scroll away.
 */
const RUN_UP = 2048;
const SCREENFUL = SCROLLBACK_CHARACTERS + 4 * RUN_UP;

/**
 * The output of one run. When more arrives between two reads than the
 * scrollback holds, only the end is decoded. A colour set before the first row
 * shown can then be missed, a line that began before it folds at other places,
 * and output that is mostly codes may not fill the scrollback.
 */
export class Transcript {
  private backlog: Chunk[] = [];
  private backlogBytes = 0;
  private scrollback = new Scrollback();
  private shown: Snapshot = { lines: [], isCut: false };
  private isStale = false;

  /** Keeps `bytes`, which the caller must not change afterwards. */
  write(stream: StreamName, bytes: Uint8Array): void {
    // A plain view, since a phone's Buffer wraps each search in slow checks.
    const { buffer, byteOffset, length } = bytes;
    const view = new Uint8Array(buffer, byteOffset, length);
    this.backlog.push({ stream, bytes: view });
    this.backlogBytes += length;
    this.isStale = true;
    if (
      this.backlogBytes >= MAX_BACKLOG_BYTES ||
      this.backlog.length >= MAX_BACKLOG_CHUNKS
    ) {
      this.shrinkBacklog();
    }
  }

  end(): void {
    this.catchUp();
    this.scrollback.flush();
    this.isStale = true;
  }

  /** The same object until something changes, and likewise each line in it. */
  snapshot(): Snapshot {
    if (!this.isStale) return this.shown;
    this.isStale = false;
    this.catchUp();
    const previous = this.shown.lines;
    const lines = updateRows(previous, this.scrollback, SCROLLBACK_LINES);
    const { start, clearedAt } = this.scrollback;
    const isCut = (lines[0]?.key ?? start) > clearedAt;
    const isSame =
      isCut === this.shown.isCut &&
      lines.length === previous.length &&
      lines.every((line, index) => line === previous[index]);
    if (!isSame) this.shown = { lines, isCut };
    return this.shown;
  }

  /** A screenful of the newest rows, at a fraction of a snapshot's cost. */
  glimpse(): Snapshot {
    const { chunks, isWhole } = newestChunks(this.backlog, GLIMPSE_BYTES);
    if (isWhole) return this.snapshot();
    const newest = new Scrollback();
    newest.write(markUnseen(chunks, GLIMPSE_LINES));
    // The first row may have begun inside a character or an escape sequence.
    const lines = updateRows([], newest, GLIMPSE_LINES).slice(1);
    return { lines, isCut: true };
  }

  /** What the panel holds, as plain text. */
  text(): string {
    const first = this.snapshot().lines[0];
    const text = first ? plainText(this.scrollback.spansFrom(first.key)) : '';
    return text.slice(characterBoundary(text, 0));
  }

  /** Plain text for the log: at most 65,536 bytes, with its marker if cut. */
  tail(): string {
    this.catchUp();
    const { start } = this.scrollback;
    return tailOf(plainText(this.scrollback.spansFrom(start)), start > 0);
  }

  /** Empties the panel. The log's tail keeps everything. */
  clear(): void {
    this.catchUp();
    this.scrollback.clearedAt = this.scrollback.end;
    if (this.shown.lines.length > 0) this.shown = { lines: [], isCut: false };
  }

  /** Drops the older half undecoded, unless a read could still reach it. */
  private shrinkBacklog(): void {
    const newer = this.backlog.slice(Math.floor(this.backlog.length / 2));
    if (newestChunks(newer, MAX_DECODED_BYTES).isWhole) return this.catchUp();
    this.backlog = newer;
    this.backlogBytes = newer.reduce((sum, { bytes }) => sum + bytes.length, 0);
    this.scrollback = this.scrollback.afterGap();
  }

  private catchUp(): void {
    const isFlood = this.backlogBytes > SCREENFUL;
    if (isFlood) this.decodeNewest();
    else this.scrollback.write(this.backlog);
    this.backlog = [];
    this.backlogBytes = 0;
  }

  /** Reaches further back until the scrollback is full or the backlog is spent. */
  private decodeNewest(): void {
    const { end } = this.scrollback;
    for (let size = GLIMPSE_BYTES; ;) {
      const { chunks, isWhole } = newestChunks(this.backlog, size);
      if (isWhole) return this.scrollback.write(chunks);
      const fresh = this.scrollback.afterGap();
      fresh.write(markUnseen(chunks, SCROLLBACK_LINES));
      if (fresh.start - end > RUN_UP || size === MAX_DECODED_BYTES) {
        this.scrollback = fresh;
        return;
      }
      const scale = Math.max(2, SCREENFUL / (fresh.end - end));
      size = Math.min(MAX_DECODED_BYTES, Math.ceil(size * scale));
    }
  }
}
