import {
  blankButtonForm,
  buttonFormSchema,
  withPlainPunctuation,
} from './buttonForm';
import { firstLaunchRecords } from './records';

const parse = changes =>
  buttonFormSchema.safeParse({
    ...blankButtonForm(firstLaunchRecords()),
    label: 'Up',
    command: 'uptime',
    ...changes,
  });

it.each([
  [{ label: ' ' }, 'Label is required'],
  [{ label: 'x'.repeat(25) }, 'Label must be 1–24 characters'],
  [{ command: ' \n' }, 'Command is required'],
  [{ command: 'x'.repeat(4001) }, 'Command must be 1–4000 characters'],
  [{ command: 'a\0b' }, 'Command cannot hold a NUL character'],
  [{ workingDir: 'a\nb' }, 'Working directory must be one line'],
])('refuses case %#', (changes, message) => {
  expect(parse(changes).error.issues[0].message).toBe(message);
});

it('accepts the longest label and command', () => {
  expect(
    parse({ label: '備'.repeat(24), command: 'x'.repeat(4000) }).success,
  ).toBe(true);
});

it('changes nothing in a command but Windows line ends', () => {
  expect(parse({ command: ' echo “a”\r\nls ' }).data.command).toBe(
    ' echo “a”\nls ',
  );
});

it('can undo typographic punctuation', () => {
  expect(withPlainPunctuation('ls\u00A0–l —color “it’s” né')).toBe(
    `ls -l --color "it's" né`,
  );
});
