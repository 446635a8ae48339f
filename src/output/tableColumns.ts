/** A table shows itself at once, and looking no further keeps the width steady. */
export const TABLE_SAMPLE_LINES = 40;

const MAX_COLUMNS = 240;
const ALIGNED = /\S {2,}\S/;

/**
 * How many characters wide the lines must be laid out so that a table in them,
 * as `df` or `docker ps` prints, keeps its columns. 0 if there is no table.
 */
export function tableColumns(lines: string[]): number {
  const widths = lines
    .filter(line => line.length <= MAX_COLUMNS && ALIGNED.test(line))
    .map(line => line.trimEnd().length);
  return widths.length > 1 ? Math.max(...widths) : 0;
}
