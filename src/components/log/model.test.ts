import fc from 'fast-check';
import { toBlocks, withDayHeadings } from './model';

it('heads each local day, and closes its card', () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 0, 30) });
  const rows = [
    [1, 0],
    [0, 23],
    [0, 1],
  ].map(([day, hour], id) => ({
    id,
    startedAt: new Date(2027, 2, day, hour).toISOString(),
  }));
  expect(
    withDayHeadings(rows).map(
      item => item.title ?? [item.isFirst, item.isLast],
    ),
  ).toEqual(['Today', [true, true], 'Yesterday', [true, false], [false, true]]);
  jest.useRealTimers();
});

it('cuts output into blocks without losing a line', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ maxLength: 300 }), { maxLength: 200, size: 'max' }),
      lines => {
        const text = lines.join('\n');
        expect(toBlocks(`${text}\n`).join('\n')).toBe(text);
      },
    ),
    { seed: 64 },
  );
});

it('cuts an endless line between characters', () => {
  const line = `x${'🔥'.repeat(9000)}`;
  const blocks = toBlocks(line);
  expect(blocks.length).toBeGreaterThan(3);
  expect(blocks.map(block => Buffer.from(block).toString()).join('')).toBe(
    line,
  );
});
