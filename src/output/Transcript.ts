import { markUnseen, newestChunks } from './backlog';
import { updateRows } from './rows';
import { Scrollback, SCROLLBACK_CHARACTERS } from './Scrollback';
import { characterBoundary, plainText, tailOf } from './text';
import type { Chunk, Snapshot, StreamName } from './types';

/** The panel holds this many rows, or fewer if they pass 65,536 characters. */
export const SCROLLBACK_LINES = 1000;

/** Bytes wait undecoded until they are read, or until there are this many. */
const MAX_BACKLOG_BYTES = 8 * 1024 * 1024;
const MAX_BACKLOG_CHUNKS = 4096;

/**
 * Decoding that starts mid-stream may start inside a character or an escape
 * sequence, so this many of its first characters must scroll away.
 */
const RUN_UP = 2048;
const SCREENFUL = SCROLLBACK_CHARACTERS + 2 * RUN_UP;

/**
 * The output of one run. When more arrives between two reads than the
 * scrollback holds, only the end is decoded. The text is the same either way,
 * but a colour set before the first row shown can be missed, and a line that
 * began before it folds at other places.
 */
export class Transcript {
  private backlog: Chunk[] = [];
  private backlogBytes = 0;
  /** How many bytes of this run's output it takes to fill the scrollback. */
  private screenfulBytes = 2 * SCREENFUL;
  private scrollback = new Scrollback();
  private shown: Snapshot = { lines: [], isCut: false };
  private isStale = false;

  /** Keeps `bytes`, which the caller must not change afterwards. */
  write(stream: StreamName, bytes: Uint8Array): void {
    this.backlog.push({ stream, bytes });
    this.backlogBytes += bytes.length;
    this.isStale = true;
    if (
      this.backlogBytes >= MAX_BACKLOG_BYTES ||
      this.backlog.length >= MAX_BACKLOG_CHUNKS
    ) {
      this.catchUp();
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
    const isCut = (lines[0]?.key ?? 0) > this.scrollback.clearedAt;
    const isSame =
      lines.length === previous.length &&
      lines.every((line, index) => line === previous[index]);
    if (!isSame) this.shown = { lines, isCut };
    return this.shown;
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

  private catchUp(): void {
    const isFlood = this.backlogBytes > SCREENFUL;
    if (isFlood) this.decodeNewest();
    else this.scrollback.write(this.backlog);
    this.backlog = [];
    this.backlogBytes = 0;
  }

  /** Reaches further back until the scrollback is full or the backlog is spent. */
  private decodeNewest(): void {
    const { end, clearedAt } = this.scrollback;
    for (let attempt = 1; ; attempt++) {
      const tried = this.screenfulBytes;
      const { chunks, isWhole } = newestChunks(this.backlog, tried);
      if (isWhole) return this.scrollback.write(chunks);
      const fresh = new Scrollback(end, clearedAt);
      fresh.write(markUnseen(chunks, SCROLLBACK_LINES));
      const scale = Math.min(8, SCREENFUL / (fresh.end - end));
      if (fresh.start - end >= RUN_UP) {
        this.screenfulBytes = Math.ceil(tried * scale);
        this.scrollback = fresh;
        return;
      }
      // Uneven output defeats the estimate, so each miss reaches further.
      this.screenfulBytes = Math.ceil(tried * scale * attempt);
    }
  }
}
