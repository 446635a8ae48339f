import { spawnSync } from 'node:child_process';
import { adviceFor } from './advice';

const failed = (output, fields) => ({
  status: 'failed',
  exitCode: 1,
  command: 'deploy',
  output,
  ...fields,
});
const inFolder = { command: 'cd /srv/app && deploy' };

test.each([
  'sudo: a terminal is required to read the password; either use the -S option to read from standard input or configure an askpass helper',
  'sudo: a password is required',
  'sudo: no tty present and no askpass program specified',
  '[sudo] password for ops: \nsudo: no password was provided',
])('explains %j', output => {
  expect(adviceFor(failed(`${output}\n`))).toBe(
    "Buttons can't answer prompts. Allow this command with NOPASSWD in sudoers.",
  );
});

test.each([
  ['sudo: sorry, you must have a tty to run sudo', /requiretty/],
  ['the input device is not a TTY', /no terminal/],
  ['top: failed tty get', /no terminal/],
  ['Error opening terminal: unknown.', /no terminal/],
  ['TERM environment variable not set.', /no terminal/],
  ['tput: No value for $TERM and no -T specified', /no terminal/],
  ["stty: 'standard input': Inappropriate ioctl for device", /no terminal/],
  ['cat: /dev/tty: No such device or address', /no terminal/],
  ['open terminal failed: not a terminal', /no terminal/],
  ['deploy: Command not found.', /PATH/],
  ["sh: 1: cd: can't cd to /srv/app", /Couldn't enter the working/],
  ['sh: line 1: cd: /srv/app: No such file or directory', /doesn't exist/],
  ['sh: line 1: cd: /srv/app: Permission denied', /isn't allowed/],
  ["sh: cd: line 0: can't cd to /srv/app: Permission denied", /isn't allowed/],
  ['cd: /srv/app: No such file or directory', /doesn't exist/],
])('explains %j', (output, advice) => {
  expect(adviceFor(failed(`${output}\n`, inFolder))).toMatch(advice);
});

test.each([
  [`sh -c 'cd "$1"' sh /no/such && cd /no/such || exec false\npwd`, /working/],
  ['no-such-program', /PATH/],
  ['tty', /no terminal/],
])('explains how a real shell fails at %j', (script, advice) => {
  const { stdout, stderr, status } = spawnSync('sh', ['-c', script], {
    encoding: 'utf8',
    env: { PATH: process.env.PATH },
  });
  const run = failed(stdout + stderr, { ...inFolder, exitCode: status });
  expect(adviceFor(run)).toMatch(advice);
});

test.each([
  [
    'a run that succeeded',
    failed('not a tty', { status: 'success', exitCode: 0 }),
  ],
  ['a dropped link', failed('not a tty', { exitCode: null })],
  ['an unfamiliar failure', failed('cat: x: Permission denied\n', inFolder)],
  ["a script's own cd", failed("sh: 1: cd: can't cd to x\n")],
  ['a warning long before the end', failed(`not a tty\n${'ok\n'.repeat(999)}`)],
  [
    "a login script's grumble",
    failed(
      'stdin: is not a tty\nmesg: ttyname failed: Inappropriate ioctl for device\nDisk full\n',
    ),
  ],
])('says nothing about %s', (_, run) => {
  expect(adviceFor(run)).toBeNull();
});
