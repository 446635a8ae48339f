// The slash picks the npm package, which has no types, over Node's built-in.
declare module 'string_decoder/' {
  import type { Buffer } from 'buffer';

  export class StringDecoder {
    constructor(encoding: 'utf8');
    write(bytes: Buffer): string;
    end(): string;
  }
}
