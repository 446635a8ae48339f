import fc from 'fast-check';
import { MAX_DECODED_BYTES, SCROLLBACK_LINES, Transcript } from './Transcript';

// The phone has the npm package, which treats bad bytes unlike Node's own.
jest.mock('buffer', () => jest.requireActual('buffer/'));

const TEXT = ['a', 'm', 'word ', 'é', '€', '😀', '\t', 'x'.repeat(399)];
const BREAKS = ['\n', '\r\n', '\r'];
const UNSEEN = [
  '\x1b[31m',
  '\x1b[1;38;5;40m',
  '\x1b[m',
  '\x1b[2K',
  '\x1b]0;é\x07',
  '\0',
];
const BROKEN = [
  '\x1b',
  '\x1b[',
  '\x1b]',
  ';',
  '1',
  '\ufffd',
  [0xe2, 0x82],
  [0xf0],
  [0x80],
  [0xed, 0xa0],
];

const token = fc.constantFrom(...TEXT, ...BREAKS, ...UNSEEN);
const stream = fc.constantFrom('stdout', 'stderr');
const noise = fc
  .array(
    fc.oneof(
      token,
      fc.constantFrom(...BROKEN),
      fc.uint8Array({ maxLength: 3 }),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map(parts => Buffer.concat(parts.map(part => Buffer.from(part))));

/** Chunk sizes, each with whether a snapshot follows, to use in rotation. */
const rhythm = (min, max) =>
  fc.array(fc.tuple(fc.integer({ min, max }), fc.boolean()), { minLength: 1 });

function play(writes, steps) {
  const transcript = new Transcript();
  let count = 0;
  for (const [name, bytes, thenClear] of writes) {
    for (let at = 0; at < bytes.length;) {
      const [size, look] = steps[count++ % steps.length];
      transcript.write(name, bytes.subarray(at, (at += size)));
      if (look) transcript.snapshot();
    }
    if (thenClear) transcript.clear();
  }
  transcript.end();
  const { lines, isCut } = transcript.snapshot();
  expect(new Set(lines.map(line => line.key)).size).toBe(lines.length);
  expect(lines.length).toBeLessThanOrEqual(SCROLLBACK_LINES);
  const rows = JSON.stringify(lines.map(line => line.spans));
  return { rows, isCut, text: transcript.text(), tail: transcript.tail() };
}

const AT_ONCE = [[Infinity, false]];

/** What a list of well-formed tokens should read as. */
function expectedText(tokens) {
  return tokens
    .filter(each => !UNSEEN.includes(each))
    .join('')
    .split('\n')
    .map(line => line.split('\r').findLast(Boolean) ?? '')
    .join('\n');
}

test('any bytes give the same output however they are chunked and watched', () => {
  const writes = fc.array(
    fc.tuple(
      stream,
      noise,
      fc.nat(5).map(roll => roll === 3),
    ),
  );
  fc.assert(
    fc.property(writes, rhythm(1, 30), (all, steps) => {
      const whole = play(all, AT_ONCE);
      expect(play(all, steps)).toEqual(whole);
      expect(whole.tail).toMatch(/^[\t\n -~\xa0-\uffff]*$/);
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('well-formed output reads as the last drawing of each line', () => {
  fc.assert(
    fc.property(
      fc.array(token, { size: 'medium' }),
      rhythm(1, 30),
      (tokens, steps) => {
        const { text } = play(
          [['stdout', Buffer.from(tokens.join(''))]],
          steps,
        );
        expect(text).toBe(expectedText(tokens));
      },
    ),
    { seed: 2, numRuns: 200 },
  );
});

describe('passing over a flood', () => {
  /** Up to `limit` bytes in stretches, each repeating one phrase with a counter. */
  const flood = (ending, limit) =>
    fc
      .array(
        fc.tuple(
          stream,
          fc.array(token),
          ending,
          fc.integer({ min: limit / 2, max: limit }),
        ),
        {
          minLength: 1,
          maxLength: 3,
        },
      )
      .map(stretches =>
        stretches.map(([name, tokens, end, size]) => {
          const phrase = n => `${n}${tokens.join('')}\x1b[m${end}`;
          const length =
            size / stretches.length / Buffer.byteLength(phrase(99_999)) - 1;
          const text = Array.from({ length }, (_, n) => phrase(n)).join('');
          return [name, Buffer.from(`${text}\n`)];
        }),
      );
  const compare = (ending, limit, check) =>
    fc.assert(
      fc.property(
        fc.noBias(flood(ending, limit)),
        fc.integer({ min: 3000, max: 32_768 }),
        (writes, size) => {
          check(play(writes, [[size, false]]), play(writes, [[size, true]]));
        },
      ),
      { seed: 3, numRuns: 12, endOnFailure: true },
    );

  test('shows what decoding all of it would', () => {
    compare(fc.constantFrom(...BREAKS), MAX_DECODED_BYTES, (quick, full) =>
      expect(quick).toEqual(full),
    );
  });

  test('logs the same tail of an endless line', () => {
    compare(fc.constant(''), MAX_DECODED_BYTES, (quick, full) =>
      expect(quick.tail).toBe(full.tail),
    );
  });

  test('beyond its reach, logs the end of the same tail and marks the cut', () => {
    compare(fc.constantFrom(...BREAKS, ''), 600_000, (quick, full) => {
      if (quick.tail !== full.tail)
        expect(quick.tail).toMatch(/^\[Earlier output/);
      // After the marker there can be a piece of an escape sequence.
      expect(full.tail.endsWith(quick.tail.slice(40))).toBe(true);
    });
  });

  test('keeps the last frame of every progress bar', () => {
    const frame = fc.array(fc.constantFrom('#', 'é', '😀', ...UNSEEN));
    fc.assert(
      fc.property(
        frame,
        fc.constantFrom('\n', '\r\n', '\r\x1b[2K\n'),
        rhythm(3000, 32_768),
        (tokens, end, steps) => {
          const bars = Array.from(
            { length: 40 },
            (_, bar) =>
              Array.from(
                { length: 1000 },
                (_, n) => `\r${bar}:${n}${tokens.join('')}`,
              ).join('') + end,
          );
          const unwatched = steps.map(([size]) => [size, false]);
          const { tail } = play(
            [['stderr', Buffer.from(bars.join(''))]],
            unwatched,
          );
          expect(tail).toBe(
            bars
              .map((_, bar) => `${bar}:999${expectedText(tokens)}\n`)
              .join(''),
          );
        },
      ),
      { seed: 4, numRuns: 10, endOnFailure: true },
    );
  });
});
