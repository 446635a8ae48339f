import type { AnsiColor, Span } from './types';

export type StyleChange = Partial<Pick<Span, 'color' | 'bold'>>;

// In ANSI order, where the bits of the index are red, green and blue. Black
// would vanish on the dark panel.
const COLORS: readonly AnsiColor[] = [
  'grey',
  'red',
  'green',
  'yellow',
  'blue',
  'magenta',
  'cyan',
  'white',
];

function basicColor(index: number): AnsiColor | null {
  return COLORS[index] ?? null;
}

/** Goes by hue, since the theme decides how light each colour is. */
function nearestColor(red = 0, green = 0, blue = 0): AnsiColor | null {
  const high = Math.max(red, green, blue);
  const low = Math.min(red, green, blue);
  if (high - low < 32) return high < 176 ? 'grey' : 'white';
  const bit = (channel: number): number => Number(channel * 2 > high + low);
  return basicColor(bit(red) + bit(green) * 2 + bit(blue) * 4);
}

/** xterm's 256: 16 basic colours, a cube of 6 × 6 × 6, then 24 greys. */
function paletteColor(index: number): AnsiColor | null {
  if (index < 16) return basicColor(index % 8);
  if (index >= 232) {
    const level = 8 + (index - 232) * 10;
    return nearestColor(level, level, level);
  }
  const steps = [36, 6, 1].map(unit => Math.floor((index - 16) / unit) % 6);
  return nearestColor(...steps.map(step => step && 55 + step * 40));
}

/** Takes `5, index` or `2, red, green, blue` off the front of `values`. */
function takeColor(values: string[]): AnsiColor | null {
  const take = (): number => Number(values.shift() ?? 0);
  return take() === 5
    ? paletteColor(take())
    : nearestColor(take(), take(), take());
}

/** What `ESC [ parameters m` does to colour and weight (ECMA-48, 8.3.117). */
export function parseStyle(parameters: string): StyleChange {
  const change: StyleChange = {};
  const queue = parameters.split(';');
  for (let next = queue.shift(); next !== undefined; next = queue.shift()) {
    const details = next.split(':');
    const code = Number(details.shift());
    if (code === 0 || code === 39) change.color = null;
    if (code === 0 || code === 1 || code === 22) change.bold = code === 1;
    if ((code >= 30 && code <= 37) || (code >= 90 && code <= 97)) {
      change.color = basicColor(code % 10);
    }
    // Background and underline colours are not shown, but have values to pass.
    if (code === 38 || code === 48 || code === 58) {
      // The form with colons may name a colour space: `38:2:space:r:g:b`.
      if (details.length > 4) details.splice(1, 1);
      const color = takeColor(details.length > 0 ? details : queue);
      if (code === 38) change.color = color;
    }
  }
  return change;
}
