import { SCROLLBACK_LINES } from '../../output/Transcript';
import { createLiveOutput } from './liveOutput';

const FLOOD = Buffer.from('y\n'.repeat(16_000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows the first output at once, and changes only with a redraw', () => {
  const output = createLiveOutput();
  const onRedraw = jest.fn();
  output.subscribe(onRedraw);
  output.write('stdout', Buffer.from('a\n'));
  const first = output.snapshot();
  output.write('stdout', Buffer.from('b\n'));
  expect(first.lines).toHaveLength(1);
  expect(output.snapshot()).toBe(first);

  jest.runAllTimers();
  expect(onRedraw).toHaveBeenCalledTimes(2);
  expect(output.snapshot().lines).toHaveLength(2);
});

test.each([
  ['it calms', () => jest.runAllTimers()],
  ['the run ends', output => output.end()],
  ['the user scrolls back', output => output.hold()],
])(
  'shows a screenful of a flood, and all of the scrollback when %s',
  (_, act) => {
    const output = createLiveOutput();
    output.write('stdout', FLOOD);
    expect(output.snapshot().lines.length).toBeLessThan(100);
    act(output);
    expect(output.snapshot().lines).toHaveLength(SCROLLBACK_LINES);
  },
);
