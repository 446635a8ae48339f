// Lower case alone would change the length of İ, make Σ depend on its place in
// the word, and keep the others apart from their own capitals.
const EXCEPTIONS: Record<string, string> = {
  İ: 'i',
  ı: 'i',
  Σ: 'σ',
  ς: 'σ',
  '\u00b5': '\u03bc',
};
const EXCEPTION = new RegExp(`[${Object.keys(EXCEPTIONS).join('')}]`, 'g');

/** Characters that fold to a letter without being that letter's capital. */
const IRREGULAR = [
  ...Object.keys(EXCEPTIONS),
  ...'\u2126\u212a\u212bẞϴǅǈǋǲᾈᾉᾊᾋᾌᾍᾎᾏᾘᾙᾚᾛᾜᾝᾞᾟᾨᾩᾪᾫᾬᾭᾮᾯᾼῌῼ',
];

/**
 * Removes case and leaves every character in its place. The log's index holds
 * folded text, so this is a part of the stored format.
 */
export function foldCase(text: string): string {
  return text.replace(EXCEPTION, found => EXCEPTIONS[found]!).toLowerCase();
}

/** What a query looks for. Phone keyboards add a space after a word. */
export function foldQuery(query: string): string {
  return foldCase(query.trim());
}

/** Every other character that folds to one of those in `folded`. */
export function otherCases(folded: string): string[] {
  const letters = new Set(folded);
  const capitals = [...letters].map(letter => letter.toUpperCase());
  return [...new Set([...capitals, ...IRREGULAR])].filter(
    other => !letters.has(other) && letters.has(foldCase(other)),
  );
}

/** Where the log's search finds `query` in `text`, if it does. */
export function findMatch(
  text: string,
  query: string,
): { start: number; end: number } | null {
  const needle = foldQuery(query);
  const start = needle === '' ? -1 : foldCase(text).indexOf(needle);
  return start < 0 ? null : { start, end: start + needle.length };
}
