import type { ButtonColor } from '../model/button';
import type { RunStatus } from '../model/logEntry';
import type { AnsiColor } from '../output/types';

/** The same in light and dark. */
export const brand = {
  ink: '#1C1914',
  paper: '#F3EEE0',
  white: '#FFFFFF',
  blue: '#2853D6',
  red: '#C92F24',
  coral: '#FF6B5B',
  yellow: '#EDBB3C',
};

export const lightColors = {
  page: brand.paper,
  card: '#FCF9F0',
  well: '#E7DEC8',
  text: brand.ink,
  soft: '#4E473C',
  faint: '#675E51',
  outline: brand.ink,
  hairline: '#CFC4AA',
  action: brand.blue,
  onAction: brand.white,
  good: '#176B39',
  bad: '#B9261C',
  warning: '#7A5500',
  terminal: brand.ink,
  scrim: 'rgba(20, 17, 14, 0.66)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#14110E',
  card: '#1E1A16',
  well: '#2C261F',
  text: '#F4EDDD',
  soft: '#CFC3AE',
  faint: '#A89C87',
  outline: '#857B6D',
  hairline: '#3B342B',
  action: '#86A5FF',
  onAction: '#14110E',
  good: '#5FD08A',
  bad: '#FF8577',
  warning: '#F0C24B',
  terminal: '#0A0907',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

/** The roles that are readable as text on the page, a card and a well. */
export type Tone =
  'text' | 'soft' | 'faint' | 'action' | 'good' | 'bad' | 'warning';

export const statusTones: Record<RunStatus, Tone> = {
  success: 'good',
  failed: 'bad',
  timeout: 'warning',
  aborted: 'faint',
};

export const tileColors: Record<ButtonColor, { fill: string; text: string }> = {
  blue: { fill: brand.blue, text: brand.white },
  red: { fill: brand.red, text: brand.white },
  yellow: { fill: brand.yellow, text: brand.ink },
  green: { fill: '#1C7A43', text: brand.white },
  orange: { fill: '#EE8433', text: brand.ink },
  teal: { fill: '#0E7480', text: brand.white },
  violet: { fill: '#6B45C4', text: brand.white },
  stone: { fill: '#D9CFB6', text: brand.ink },
};

/** Output is always on a dark ground. */
export const ansiColors: Record<AnsiColor, string> = {
  red: darkColors.bad,
  green: darkColors.good,
  yellow: darkColors.warning,
  blue: darkColors.action,
  magenta: '#D7A2F5',
  cyan: '#62D3DC',
  grey: darkColors.faint,
  white: darkColors.text,
};
