import fc from 'fast-check';
import { commandLine } from './commandLine';

it('sends a command with no folder byte for byte', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), command => {
      expect(commandLine(command, null)).toBe(command);
    }),
    { seed: 1 },
  );
});

it.each([
  ['/srv/app', "'/srv/app'"],
  ['~', '~'],
  ['~/my app', "~/'my app'"],
  ['~ops/app', "~ops/'app'"],
  ['$HOME/app', "~/'app'"],
  ['${HOME}', '~'],
  ['$HOMEWORK', "'./$HOMEWORK'"],
  ['~$(id)', "'./~$(id)'"],
  ['-x', "'./-x'"],
  ["it's", "'./it'\\''s'"],
  ['/a\\b!', "'/a'\\\\'b'\\!"],
])('writes %s as %s', (folder, word) => {
  expect(commandLine('a; b', folder)).toBe(
    `sh -c 'cd "$1"' sh ${word} && cd ${word} || exec false\na; b`,
  );
});

it('sends neither folder nor command if the folder has a line break', () => {
  expect(commandLine('uptime', '/srv\nreboot')).not.toMatch(/uptime|reboot/);
});
