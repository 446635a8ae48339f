import * as z from 'zod/mini';

export interface Range {
  min: number;
  max: number;
}

/** Counts an emoji or other astral character once, as a person would. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

export function firstCharacters(text: string, count: number): string {
  return Array.from(text).slice(0, count).join('');
}

/** Drops the invisible marks that ride along with text copied from the web. */
export function trimPasted(text: string): string {
  return text
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g, '')
    .trim();
}

/** A required one-line name, stored trimmed with single spaces. */
export function nameField(what: string, max: number): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite(text => trimPasted(text).replace(/\s+/g, ' ').normalize()),
    z.minLength(1, `${what} is required`),
    z.refine(
      text => characterCount(text) <= max,
      `${what} must be 1–${max} characters`,
    ),
  );
}

/** Null unless the text is a whole number in the range. */
export function parseWhole(text: string, { min, max }: Range): number | null {
  const digits = trimPasted(text).normalize('NFKC');
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
}

export function wholeIn({ min, max }: Range): z.ZodMiniNumberFormat {
  return z.int().check(z.minimum(min), z.maximum(max));
}

export function uniqueNameField(
  owner: string,
  max: number,
  takenNames: string[],
): z.ZodMiniString<string> {
  const taken = takenNames.map(name => name.toLowerCase());
  return nameField('Name', max).check(
    z.refine(
      name => !taken.includes(name.toLowerCase()),
      `Name must be unique: another ${owner} has it`,
    ),
  );
}
