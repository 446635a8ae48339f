import type { LogEntry } from '../../model/logEntry';
import { foldCase } from '../../model/search';
import type { SqlDatabase, SqlStatement } from '../../services/types';

/** More of a long query's trigrams would cost more than they rule out. */
const MAX_QUERY_TRIGRAMS = 16;
const MERGE_STEP_PAGES = 8;
const LAST_CHARACTER = '\u{10ffff}';

/** FTS5 stops at a NUL, and reads the other two as U+FFFD. */
function indexable(folded: string): string {
  return folded.replace(/[\0\ufffe\uffff]/g, '\ufffd');
}

export function indexEntry(entry: LogEntry): SqlStatement {
  const { id, buttonLabel, hostName, command, output } = entry;
  // The padding lets even the last character start a trigram.
  const text = `${buttonLabel}\n${hostName}\n${command}\n${output}\n\n`;
  return [
    `INSERT OR REPLACE INTO trigrams (rowid, folded)
     VALUES ((SELECT seq FROM runs WHERE id = ?), ?)`,
    [id, indexable(foldCase(text))],
  ];
}

/** Selects the `seq` of every run that holds `needle`, and of some that don't. */
export function selectCandidates(needle: string): Required<SqlStatement> {
  const text = indexable(needle);
  const characters = [...text];
  if (characters.length < 3) {
    return [
      'SELECT DISTINCT doc AS seq FROM trigramList WHERE term BETWEEN ? AND ?',
      [text, text + LAST_CHARACTER.repeat(2)],
    ];
  }
  const step = Math.ceil((characters.length - 2) / MAX_QUERY_TRIGRAMS);
  const terms = new Set<string>();
  for (let end = characters.length; end >= 3; end -= step) {
    const trigram = characters.slice(end - 3, end).join('');
    terms.add(`"${trigram.replaceAll('"', '""')}"`);
  }
  return [
    'SELECT rowid AS seq FROM trigrams WHERE trigrams MATCH ?',
    [[...terms].join(' ')],
  ];
}

/** Goes in the transaction that deletes, so that a killed app cannot forget. */
export const REQUEST_SCRUB: SqlStatement = [
  'INSERT OR IGNORE INTO scrub (id) VALUES (1)',
];

/**
 * FTS5 only marks a run as deleted, and keeps its trigrams until a merge. This
 * merges the whole index, in steps between which other calls get their turn.
 */
export async function scrubIndex(db: SqlDatabase): Promise<void> {
  while ((await db.query('SELECT id FROM scrub')).length > 0) {
    await db.transaction([
      [
        `INSERT INTO trigrams (trigrams)
         SELECT 'delete-all' WHERE NOT EXISTS (SELECT 1 FROM runs)`,
      ],
      ['UPDATE scrub SET changesBefore = total_changes()'],
      [
        `INSERT INTO trigrams (trigrams, rank) VALUES ('merge', -${MERGE_STEP_PAGES})`,
      ],
      // The last two statements count one each. Any more is the merge's work.
      ['DELETE FROM scrub WHERE total_changes() - changesBefore <= 2'],
    ]);
  }
}
