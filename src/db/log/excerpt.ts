import { findMatch } from '../../model/search';

/** How much text on each side of a match an excerpt is made from. */
export const CONTEXT_CHARACTERS = 80;

/** A match that would end past this column is moved towards the start. */
const VISIBLE_CHARACTERS = 30;
const LEAD_CHARACTERS = 10;

function squeeze(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** The line of `context` that holds the match, with the match near its start. */
export function excerptOf(context: string, needle: string): string | null {
  const match = findMatch(context, needle);
  if (!match) return null;
  const lineStart = context.lastIndexOf('\n', match.start) + 1;
  const before = squeeze(context.slice(lineStart, match.start)).trimStart();
  const found = context.slice(match.start, match.end).replaceAll('\n', ' ');
  const [after = ''] = context.slice(match.end).split('\n', 1);

  const characters = [...before];
  const room = Math.max(LEAD_CHARACTERS, VISIBLE_CHARACTERS - found.length);
  const lead =
    characters.length > room
      ? `…${characters.slice(-LEAD_CHARACTERS).join('')}`
      : before;
  return lead + found + squeeze(after).trimEnd();
}
