import type { LogEntry } from '../model/logEntry';

type Run = Pick<LogEntry, 'status' | 'exitCode' | 'output' | 'command'>;

/** What made a command fail is at the end of its output. */
const ENDING_CHARACTERS = 2000;

/** csh and tcsh exit with 1 where other shells give 127. */
const CSH_NOT_FOUND = /: Command not found\.\n?$/;
const SUDO_PROMPT =
  /\bsudo: (?:a (?:password|terminal) is required|no tty present|no password was provided)/;
const SUDO_REQUIRETTY = /\bsudo: sorry, you must have a tty/;
const NO_TERMINAL =
  /not a (?:tty|terminal)|not (?:to|from) a terminal|must be (?:run from|connected to) a terminal|TERM environment variable not set|no value for \$TERM|error opening terminal|failed tty get|inappropriate ioctl for device|\/dev\/tty'?: (?:no such device|device not configured)/i;
/** `mesg n` in a start-up file prints these on every run, and harms nothing. */
const LOGIN_NOISE = /^(?:stdin: is not a tty|mesg: .*)$/gm;

// A working directory is tried by `sh` before anything else runs, so its
// complaint is the last line, and the run ends with the 1 of `false`.
const CD_REFUSED = /(?:^|\n)(?:sh: )?(?:(?:line )?\d+: )?cd: (.*)\n?$/;

function folderAdvice(run: Run, ending: string): string | null {
  if (run.exitCode !== 1 || !run.command.startsWith('cd ')) return null;
  const complaint = CD_REFUSED.exec(ending)?.[1];
  if (complaint === undefined) return null;
  if (complaint.endsWith('Permission denied')) {
    return "This user isn't allowed into the working directory. Check its permissions.";
  }
  if (complaint.endsWith('No such file or directory')) {
    return "The working directory doesn't exist on this host. Check the button's path.";
  }
  // dash gives no reason.
  return "Couldn't enter the working directory. Check that it exists and that this user may open it.";
}

/** One line on how to mend a failed run, when the cause is a familiar one. */
export function adviceFor(run: Run): string | null {
  if (run.status !== 'failed' || run.exitCode === null) return null;
  const ending = run.output.slice(-ENDING_CHARACTERS);
  const folder = folderAdvice(run, ending);
  if (folder) return folder;
  if (run.exitCode === 127 || CSH_NOT_FOUND.test(ending)) {
    return 'Command not found. PATH is shorter here than in a terminal, so use the full path.';
  }
  if (SUDO_PROMPT.test(ending)) {
    return "Buttons can't answer prompts. Allow this command with NOPASSWD in sudoers.";
  }
  if (SUDO_REQUIRETTY.test(ending)) {
    return 'Buttons have no terminal. Turn off requiretty and allow this command with NOPASSWD in sudoers.';
  }
  if (NO_TERMINAL.test(ending.replace(LOGIN_NOISE, ''))) {
    return "Buttons have no terminal. Drop -t or -it, or use the program's batch mode, such as top -bn1.";
  }
  return null;
}
