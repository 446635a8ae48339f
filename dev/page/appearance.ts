import type { Appearance } from '../../src/model/settings';
import { type Colors, darkColors, lightColors } from '../../src/theme/colors';

const { style } = document.documentElement;

/** Gives the style sheets a variable for each of the app's colour roles. */
export function defineColors(): void {
  for (const role of Object.keys(lightColors) as (keyof Colors)[]) {
    const color = `light-dark(${lightColors[role]}, ${darkColors[role]})`;
    style.setProperty(`--${role}`, color);
  }
}

export function setAppearance(appearance: Appearance): void {
  style.colorScheme = appearance === 'system' ? '' : appearance;
}
