// SSH's encoding of numbers and strings (RFC 4251 section 5), and base64.
import type { Buffer as Bytes } from 'buffer';

/** The platform installs it, so it cannot be used while modules load. */
declare const Buffer: typeof Bytes;

export function toBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

export function toBytes(text: string, encoding?: 'base64'): Uint8Array {
  return Buffer.from(text, encoding);
}

export function concat(...parts: Uint8Array[]): Uint8Array {
  return Buffer.concat(parts.map(part => Buffer.from(part)));
}

export function uint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

/** Each value with its length before it. */
export function strings(...values: (string | Uint8Array)[]): Uint8Array {
  return concat(
    ...values.flatMap(value => {
      const bytes = typeof value === 'string' ? toBytes(value) : value;
      return [uint32(bytes.length), bytes];
    }),
  );
}

/** Throws a RangeError on reading past the end. */
export class WireReader {
  private unread: Bytes;

  constructor(bytes: Uint8Array) {
    this.unread = Buffer.from(bytes);
  }

  take(length: number): Bytes {
    if (length > this.unread.length) throw new RangeError('Data is cut short');
    const taken = this.unread.slice(0, length);
    this.unread = this.unread.slice(length);
    return taken;
  }

  uint32(): number {
    return this.take(4).readUInt32BE(0);
  }

  string(): Bytes {
    return this.take(this.uint32());
  }

  text(): string {
    return this.string().toString();
  }
}
