import { MAX_DECODED_BYTES, SCROLLBACK_LINES, Transcript } from './Transcript';

const MARKER = '[Earlier output truncated]\n';

function written(...chunks) {
  const transcript = new Transcript();
  chunks.forEach(chunk => write(transcript, chunk));
  return transcript;
}
const write = (transcript, chunk, stream = 'stdout') =>
  transcript.write(stream, new Uint8Array(Buffer.from(chunk)));
const rows = transcript =>
  transcript
    .snapshot()
    .lines.map(line => line.spans.map(span => span.text).join(''));
const firstSpans = transcript => transcript.snapshot().lines[0].spans;
const numbers = count =>
  Array.from({ length: count }, (_, index) => `${index}\n`).join('');

describe('text', () => {
  test.each([
    ['nothing', [''], ''],
    ['CRLF as one break', ['a\r', '\nb\r\r\n'], 'a\nb\n'],
    ['a redrawn line', ['start\n10% done\r', '100%\n'], 'start\n100%\n'],
    ['a line that waits for its redraw', ['10%\r\x1b[K'], '10%'],
    ['a split character', [[0xf0, 0x9f], [0x98], [0x80]], '😀'],
    ['bad bytes', [[0x61, 0xff, 0xfe, 0x62]], 'a\ufffdb'],
    ['tabs, but no other control', ['a\tb\0\x07\b\x7f\u009bc'], 'a\tbc'],
    ['no cursor movement', ['a\n\x1b[2J\x1b[1A\x1b[?25l\x1b(B\x1b7b'], 'a\nb'],
    [
      'no title or clipboard',
      ['\x1b]0;ti', 'tle\x07a\x1b]52;c;eA==\x1b\\'],
      'a',
    ],
    ['the words of a link', ['\x1b]8;;file:///x\x1b\\x\x1b]8;;\x1b\\'], 'x'],
    ['the line after a broken sequence', ['\x1b]0;oops\nnext'], '\nnext'],
  ])('shows %s', (_, chunks, expected) => {
    const transcript = written(...chunks);
    expect(transcript.text()).toBe(expected);
    expect(transcript.tail()).toBe(expected);
  });

  test('marks a character that the run never finished', () => {
    const transcript = written([0x61, 0xe2, 0x82]);
    expect(transcript.text()).toBe('a');
    transcript.end();
    expect(transcript.text()).toBe('a\ufffd');
  });
});

describe('style', () => {
  test.each([
    ['31', 'red', false],
    ['01;32', 'green', true],
    ['30', 'grey', false],
    ['94', 'blue', false],
    ['1;31;', null, false],
    ['1;31;22', 'red', false],
    ['1;31;39', null, true],
    ['38;5;13', 'magenta', false],
    ['38;5;208', 'yellow', false],
    ['38;5;240', 'grey', false],
    ['38;5;255', 'white', false],
    ['38;2;0;120;130;1', 'cyan', true],
    ['38:2::0:0:90', 'blue', false],
    ['38:5:46', 'green', false],
    ['48;5;31;4;7', null, false],
    ['48;2;1;31;0;33', 'yellow', false],
  ])('%s is %s, bold: %s', (parameters, color, bold) => {
    expect(firstSpans(written(`\x1b[${parameters}`, 'mx'))).toEqual([
      { text: 'x', color, bold, isStderr: false },
    ]);
  });

  test('each stream has its own colour and its own unfinished character', () => {
    const transcript = written('\x1b[32m', [0xc3]);
    write(transcript, 'oh', 'stderr');
    write(transcript, [0xa9]);
    expect(firstSpans(transcript)).toEqual([
      { text: 'oh', color: null, bold: false, isStderr: true },
      { text: 'é', color: 'green', bold: false, isStderr: false },
    ]);
  });

  test('each stream redraws only its own part of a line', () => {
    const transcript = written();
    ['a', 'B', 'c', 'D', '\re', 'F', 'g'].forEach((chunk, index) =>
      write(transcript, chunk, index % 2 ? 'stderr' : 'stdout'),
    );
    expect(transcript.tail()).toBe('BDeFg');
    write(transcript, '\rH', 'stderr');
    expect(transcript.tail()).toBe('egH');
    write(transcript, '\ri');
    expect(transcript.tail()).toBe('Hi');
  });

  test('a meter on stderr does not wipe out stdout', () => {
    const transcript = written();
    write(transcript, '\r  0%', 'stderr');
    write(transcript, '{"ok":true}');
    write(transcript, '\r100%\n', 'stderr');
    expect(transcript.tail()).toBe('{"ok":true}100%\n');
  });
});

describe('snapshots', () => {
  test('stay the same object until something shows differently', () => {
    const transcript = written('a\n50%');
    const before = transcript.snapshot();
    write(transcript, '\x1b[0m\r50%');
    transcript.end();
    expect(transcript.snapshot()).toBe(before);
  });

  test('keep unchanged lines, and the key of a line that changes', () => {
    const transcript = written('a\n\n1%');
    const before = transcript.snapshot().lines;
    write(transcript, '\r2%\nb');
    const after = transcript.snapshot().lines;
    expect(rows(transcript)).toEqual(['a', '', '2%', 'b']);
    expect(after[0]).toBe(before[0]);
    expect(after[1]).toBe(before[1]);
    expect(after[2].key).toBe(before[2].key);
    expect(before[2].spans[0].text).toBe('1%');
  });

  test('say when the first line has scrolled away', () => {
    const transcript = written(numbers(SCROLLBACK_LINES));
    expect(transcript.snapshot().isCut).toBe(false);
    write(transcript, 'more');
    expect(transcript.snapshot().isCut).toBe(true);
    expect(rows(transcript)).toHaveLength(SCROLLBACK_LINES);
    expect(transcript.text().startsWith('1\n2\n')).toBe(true);
  });

  test('fold a long line between characters, for display only', () => {
    const line = `x${'😀'.repeat(500)}`;
    const transcript = written(line);
    expect(rows(transcript).map(row => row.length)).toEqual([401, 400, 200]);
    expect(transcript.text()).toBe(line);
  });

  test('start afresh after Clear, while the tail keeps everything', () => {
    const transcript = written(numbers(2000), '10%');
    transcript.snapshot();
    transcript.clear();
    expect(transcript.snapshot()).toEqual({ lines: [], isCut: false });
    expect(transcript.text()).toBe('');
    write(transcript, '\r20%');
    expect(rows(transcript)).toEqual(['20%']);
    expect(transcript.snapshot().isCut).toBe(false);
    expect(transcript.tail()).toBe(`${numbers(2000)}20%`);
  });
});

describe('the tail', () => {
  test('is whole up to 65,536 bytes', () => {
    const text = 'é'.repeat(32_768);
    expect(written(text).tail()).toBe(text);
  });

  test.each(['x', 'é', '€', '😀'])('is cut between each %s', character => {
    const size = Buffer.byteLength(character);
    const fitting = Math.floor((65_536 - MARKER.length) / size);
    for (const count of [Math.floor(65_536 / size) + 1, 300_000]) {
      expect(written(character.repeat(count)).tail()).toBe(
        MARKER + character.repeat(fitting),
      );
    }
  });
});

describe('a flood', () => {
  test('of progress does not push earlier lines out', () => {
    const frames = '\r\x1b[K[\x1b[32m####\x1b[0m    ] 50%'.repeat(1000);
    const transcript = written(
      'Starting\n',
      ...Array(400).fill(frames),
      '\nDone\n',
    );
    expect(transcript.tail()).toBe('Starting\n[####    ] 50%\nDone\n');
    const colors = transcript.snapshot().lines[1].spans.map(span => span.color);
    expect(colors).toEqual([null, 'green', null]);
  });

  test.each(['\0', '\r', '\x1b[0m'])('of %j hides nothing', filler => {
    const chunks = Array(20).fill(filler.repeat(8000 / filler.length));
    expect(written('a\nb', ...chunks).tail()).toBe('a\nb');
  });

  test('of codes beyond the decoder’s reach is marked as cut', () => {
    const transcript = written('a\n', '\0'.repeat(MAX_DECODED_BYTES));
    expect(transcript.snapshot()).toEqual({ lines: [], isCut: true });
    write(transcript, 'Done\n');
    expect(transcript.tail()).toBe(`${MARKER}Done\n`);
  });

  test('can be glimpsed, which loses nothing', () => {
    const transcript = written(numbers(10_000));
    const { lines, isCut } = transcript.glimpse();
    expect(isCut).toBe(true);
    expect(lines.length).toBeGreaterThan(60);
    expect(lines.map(line => line.spans[0].text)).toEqual(
      rows(transcript).slice(-lines.length),
    );
    expect(transcript.tail()).toBe(numbers(10_000));
  });

  test('that nobody reads is not all kept', () => {
    const transcript = written();
    const chunk = Buffer.from('y\n'.repeat(16_384));
    for (let count = 0; count < 1000; count++)
      transcript.write('stdout', chunk);
    expect(transcript.backlog.length * chunk.length).toBeLessThan(5e6);
    transcript.end();
    expect(transcript.backlog).toEqual([]);
    expect(rows(transcript)).toEqual(Array(SCROLLBACK_LINES).fill('y'));
  });
});
