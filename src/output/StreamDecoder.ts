/* eslint-disable no-control-regex -- control characters are the subject here */
import { Buffer } from 'buffer';
import { StringDecoder } from 'string_decoder/';
import { parseStyle, type StyleChange } from './style';
import type { Span, StreamName } from './types';

const ESC = '\x1b';
const BAD = '\ufffd';

// What may follow ESC (ECMA-48, 5.3 to 5.6). No sequence reaches past a line's
// end, so a broken one cannot swallow the output after it.
const STYLE = /^\[([\d;:]{0,128})m$/;
const CONTROL_STRING = /^[\]PX^_][^\x07\r\n]*/;
const SEQUENCE = /^(?:\[[0-?]{0,128}[ -/]{0,4}[@-~]?|[ -/]{0,4}[0-~]?)/;

/** Text, tab, line feed, carriage return and ESC. */
const KEPT = ' -~\t\n\r\x1b\xa0-\uffff';
const CONTROLS = new RegExp(`[^${KEPT}]`, 'g');
/** One long match takes a fraction of the time of a search that fails. */
const UP_TO_CONTROL = new RegExp(`^[${KEPT}]*`);

const MAX_KNOWN_STYLES = 512;

/** Drops the styles before the last sequence, which may be unfinished. */
function withoutStyles(source: string): string {
  if (!source.includes(ESC)) return source;
  const last = source.lastIndexOf(ESC);
  const text = source.slice(0, last).replace(/\x1b\[[\d;:]{0,128}[mK]/g, '');
  // Any other sequence might run on into the text after a dropped one.
  return text.includes(ESC) ? source : `${text}${ESC}[m${source.slice(last)}`;
}

/**
 * Turns one stream's bytes into styled text, in which the only controls left
 * are tab, line feed and carriage return.
 */
export class StreamDecoder {
  private readonly utf8 = new StringDecoder('utf8');
  private readonly knownStyles = new Map<string, StyleChange>();
  private readonly isStderr: boolean;
  private color: Span['color'] = null;
  private bold = false;
  /** An escape sequence that the next chunk may continue. */
  private held = '';
  private endsInBadBytes = false;

  constructor(stream: StreamName) {
    this.isStderr = stream === 'stderr';
  }

  /** `isUnseen` gives the same text sooner, with little regard for style. */
  write(bytes: Uint8Array, isUnseen = false): Span[] {
    const { buffer, byteOffset, length } = bytes;
    const view = Buffer.from(buffer as ArrayBuffer, byteOffset, length);
    return this.parse(this.utf8.write(view), isUnseen);
  }

  end(): Span[] {
    return this.parse(this.utf8.end(), false);
  }

  private parse(decoded: string, isUnseen: boolean): Span[] {
    if (decoded === '') return [];
    const whole = this.held + this.joinBadBytes(decoded);
    const source = isUnseen ? withoutStyles(whole) : whole;
    const hasControls =
      UP_TO_CONTROL.exec(source)?.[0].length !== source.length;
    const parts = source.split(ESC);
    const { isStderr } = this;
    const spans: Span[] = [];
    this.held = '';
    parts.forEach((part, index) => {
      let text = index === 0 ? part : part.slice(this.readSequence(part));
      if (text === '' && index > 0 && index === parts.length - 1) {
        this.held = ESC + (CONTROL_STRING.test(part) ? part.charAt(0) : part);
      }
      if (hasControls) text = text.replace(CONTROLS, '');
      if (text !== '') {
        spans.push({ text, color: this.color, bold: this.bold, isStderr });
      }
    });
    return spans;
  }

  /**
   * Leaves one mark for a run of bad bytes. The library's count of them depends
   * on where the chunks divide.
   */
  private joinBadBytes(decoded: string): string {
    const text = decoded.includes(BAD)
      ? decoded.replace(/\ufffd+/g, BAD)
      : decoded;
    const continuesRun = this.endsInBadBytes && text.startsWith(BAD);
    this.endsInBadBytes = text.endsWith(BAD);
    return continuesRun ? text.slice(1) : text;
  }

  /** Gives the length of the sequence that starts `part`, and takes its style. */
  private readSequence(part: string): number {
    const length = part.indexOf('m') + 1;
    const sequence = part.slice(0, length);
    const change = this.knownStyles.get(sequence) ?? this.learnStyle(sequence);
    if (!change) {
      return (
        (CONTROL_STRING.exec(part) ?? SEQUENCE.exec(part))?.[0].length ?? 0
      );
    }
    if (change.color !== undefined) this.color = change.color;
    if (change.bold !== undefined) this.bold = change.bold;
    return length;
  }

  private learnStyle(sequence: string): StyleChange | null {
    const parameters = STYLE.exec(sequence)?.[1];
    if (parameters === undefined) return null;
    if (this.knownStyles.size === MAX_KNOWN_STYLES) this.knownStyles.clear();
    const change = parseStyle(parameters);
    this.knownStyles.set(sequence, change);
    return change;
  }
}
