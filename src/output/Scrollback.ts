import { StreamDecoder } from './StreamDecoder';
import { characterBoundary, TAIL_BYTES, withText } from './text';
import type { Chunk, Span, StreamName } from './types';

/** A character is at least a byte, so this many always fill the log's tail. */
export const SCROLLBACK_CHARACTERS = TAIL_BYTES;

/** The drawings of a line between its first and its last. */
const REDRAWN = /\r[^\r\n][^\n]*\r(?=[^\r\n])/g;

const OTHER = { stdout: 'stderr', stderr: 'stdout' } as const;

/**
 * The newest text of both streams, with redrawn lines replaced. Positions count
 * characters from the start of the run. A span here may hold many lines, so
 * that a line costs nothing until it is shown.
 */
export class Scrollback {
  start: number;
  end: number;
  /** Where the line that holds `start` began. */
  firstLineStart: number;
  /** The panel shows nothing before this. */
  clearedAt: number;

  private changedAt: number;
  private readonly spans: Span[] = [];
  /** Removed once a write, since removing them moves all the others. */
  private trimmedSpans = 0;
  /** How many spans from the end each stream's part of the last line began. */
  private readonly openSpans = { stdout: 0, stderr: 0 };
  private readonly hasReturned = { stdout: false, stderr: false };
  private readonly decoders = {
    stdout: new StreamDecoder('stdout'),
    stderr: new StreamDecoder('stderr'),
  };

  constructor(start = 0, clearedAt = 0) {
    this.start = this.end = this.firstLineStart = this.changedAt = start;
    this.clearedAt = clearedAt;
  }

  /** Its successor when output is passed over, for which one position stands. */
  afterGap(): Scrollback {
    return new Scrollback(this.end + 1, this.clearedAt);
  }

  write(chunks: readonly Chunk[]): void {
    chunks.forEach(({ stream, bytes, isUnseen }) =>
      this.print(stream, this.decoders[stream].write(bytes, isUnseen)),
    );
    this.discardOldest();
  }

  flush(): void {
    this.print('stdout', this.decoders.stdout.end());
    this.print('stderr', this.decoders.stderr.end());
    this.discardOldest();
  }

  /** The first position that may have changed since the last call. */
  takeChange(): number {
    const position = this.changedAt;
    this.changedAt = this.end;
    return position;
  }

  spansFrom(position: number): readonly Span[] {
    if (position <= this.start) return this.spans;
    let index = this.spans.length;
    let at = this.end;
    while (at > position) at -= this.spans[--index]!.text.length;
    const spans = this.spans.slice(index);
    if (spans[0]) spans[0] = withoutStart(spans[0], position - at);
    return spans;
  }

  private print(stream: StreamName, spans: Span[]): void {
    spans.forEach(span => {
      if (!span.text.includes('\r')) return this.append(stream, span);
      span.text
        .replaceAll('\r\n', '\n')
        .replace(REDRAWN, '\r')
        .split('\r')
        .forEach((text, index) => {
          if (index > 0) this.hasReturned[stream] = true;
          if (text !== '') this.append(stream, withText(span, text));
        });
    });
  }

  private append(stream: StreamName, span: Span): void {
    const { text } = span;
    // A carriage return does nothing until text follows it on the same line.
    if (this.hasReturned[stream]) {
      this.hasReturned[stream] = false;
      if (!text.startsWith('\n')) this.eraseLine(stream);
    }
    this.end += text.length;
    const lineStart = text.lastIndexOf('\n') + 1;
    if (lineStart === 0) return this.extendLine(stream, span);
    this.spans.push(withText(span, text.slice(0, lineStart)));
    this.openSpans.stdout = this.openSpans.stderr = 0;
    if (lineStart < text.length)
      this.extendLine(stream, withoutStart(span, lineStart));
  }

  private extendLine(stream: StreamName, span: Span): void {
    this.spans.push(span);
    this.openSpans[stream]++;
    if (this.openSpans[OTHER[stream]] > 0) this.openSpans[OTHER[stream]]++;
  }

  /** Spares the other stream: curl's meter must not wipe out curl's answer. */
  private eraseLine(stream: StreamName): void {
    this.trim();
    const { openSpans } = this;
    const other = OTHER[stream];
    const line = this.spans.splice(this.spans.length - openSpans[stream]);
    line.forEach(span => (this.end -= span.text.length));
    openSpans[stream] = 0;
    openSpans[other] = Math.max(0, openSpans[other] - line.length);
    this.changedAt = Math.min(this.changedAt, this.end);
    if (this.end === this.start) this.firstLineStart = this.start;
    line.forEach(span => {
      if (span.isStderr === (other === 'stderr')) {
        this.extendLine(other, span);
        this.end += span.text.length;
      } else if (this.clearedAt > this.end) {
        this.clearedAt -= span.text.length;
      }
    });
  }

  private discardOldest(): void {
    this.trim();
    this.spans.splice(0, this.trimmedSpans);
    this.trimmedSpans = 0;
  }

  private trim(): void {
    const limit = this.end - SCROLLBACK_CHARACTERS;
    if (this.start >= limit) return;
    while (this.start < limit) {
      const span = this.spans[this.trimmedSpans]!;
      const { text } = span;
      const excess = limit - this.start;
      const cut =
        excess < text.length ? characterBoundary(text, excess) : text.length;
      const lineEnd = text.lastIndexOf('\n', cut - 1);
      if (lineEnd >= 0) this.firstLineStart = this.start + lineEnd + 1;
      this.start += cut;
      if (cut === text.length) this.trimmedSpans++;
      else this.spans[this.trimmedSpans] = withoutStart(span, cut);
    }
    const { openSpans } = this;
    const left = this.spans.length - this.trimmedSpans;
    openSpans.stdout = Math.min(openSpans.stdout, left);
    openSpans.stderr = Math.min(openSpans.stderr, left);
  }
}

function withoutStart(span: Span, length: number): Span {
  return withText(span, span.text.slice(length));
}
