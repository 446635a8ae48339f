const HOME_VARIABLE = /^\$(HOME|\{HOME\})(?=\/|$)/;
const HOME_PREFIX = /^~([A-Za-z_][\w.-]*)?(\/|$)/;

/** No quoting carries a line break through every shell: tcsh runs what follows. */
const UNQUOTABLE = /[\n\0]/;
const REFUSAL = `sh -c 'echo "The working directory must be one line of text" >&2; exit 1'`;

/** Inside single quotes fish still reads `\`, and tcsh still reads `!`. */
function quote(text: string): string {
  return text.replace(/(['\\!])|[^'\\!]+/g, (run, special?: string) =>
    special ? `\\${run}` : `'${run}'`,
  );
}

function folderWord(workingDir: string): string {
  const path = workingDir.replace(HOME_VARIABLE, '~');
  const home = HOME_PREFIX.exec(path)?.[0];
  if (home) return home + quote(path.slice(home.length));
  // `./` keeps a name from being read as an option or looked up in CDPATH.
  return quote(path.startsWith('/') ? path : `./${path}`);
}

/**
 * What is sent to the server. `cd DIR && COMMAND` would guard only the first
 * statement, so here a missing folder ends the shell. The folder is tried in
 * `sh` first because tcsh skips the rest of a line whose `cd` fails.
 */
export function commandLine(
  command: string,
  workingDir: string | null,
): string {
  // Routers, Windows and forced-command keys need the command byte for byte.
  if (workingDir === null) return command;
  if (UNQUOTABLE.test(workingDir)) return REFUSAL;
  const folder = folderWord(workingDir);
  return `sh -c 'cd "$1"' sh ${folder} && cd ${folder} || exec false\n${command}`;
}
