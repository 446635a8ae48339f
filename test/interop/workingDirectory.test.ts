import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { commandLine } from '../../src/ssh/commandLine';
import { logIn, run } from '../contract/harness';
import { startOpenSsh } from '../support/sshServerDaemons';

const PRINT_FOLDER = '/bin/pwd';
const SHELL_SYNTAX = [
  ...'\'"\\!$`;&|<>(){}[]*?#~%^=-+, \t\r',
  '$(touch ran)',
  '`touch ran`',
  '$PATH',
  '!!',
];
const folderName = fc
  .array(
    fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...SHELL_SYNTAX) },
      { weight: 1, arbitrary: fc.string({ maxLength: 3 }) },
      { weight: 1, arbitrary: fc.string({ unit: 'grapheme', maxLength: 2 }) },
    ),
    { minLength: 1, maxLength: 8 },
  )
  .map(parts => parts.join('').replaceAll('/', ''))
  .filter(name => !/^\.{0,2}$/.test(name));

describe.each(['sh', 'bash', 'zsh', 'fish', 'tcsh'])('in %s', shell => {
  let server;
  beforeAll(async () => {
    server = await startOpenSsh({ shell });
  });
  afterAll(() => server?.stop());

  it('enters folders as they were meant', async () => {
    const { transport } = await logIn(server);
    const home = (await run(transport, PRINT_FOLDER)).stdout.trim();
    const asText = [
      "it's",
      '-x',
      '-',
      '+1',
      '~-',
      '$USER',
      '$HOMEWORK',
      '=ls',
      'a\\',
      'hi!there',
    ];
    for (const [typed, meant] of [
      ['~', ''],
      ['~/', ''],
      ['$HOME', ''],
      ['~ops', ''],
      ['~/my app', 'my app'],
      ['~ops/my app', 'my app'],
      ['$HOME/app', 'app'],
      ['${HOME}/app/', 'app'],
      ...asText.map(name => [name, name]),
    ]) {
      mkdirSync(join(home, meant), { recursive: true });
      const { stdout } = await run(transport, commandLine(PRINT_FOLDER, typed));
      expect([typed, stdout]).toEqual([typed, `${join(home, meant)}\n`]);
    }
  });

  it.each(['/no/such/folder', '~/missing', '~nobody_here', "a\necho ran\n'"])(
    'runs no part of a command when %j cannot be entered',
    async folder => {
      const { transport } = await logIn(server);
      const { stdout, stderr, exitCode } = await run(
        transport,
        commandLine('echo a; echo b\necho c', folder),
      );
      expect([stdout, exitCode]).toEqual(['', 1]);
      expect(stderr).not.toBe('');
    },
  );

  it('takes any folder name as text', async () => {
    const { transport } = await logIn(server);
    await fc.assert(
      fc.asyncProperty(folderName, async name => {
        const folder = join(server.folder, crypto.randomUUID(), name);
        const line = commandLine(PRINT_FOLDER, folder);
        expect(await run(transport, line)).toMatchObject({
          stdout: '',
          exitCode: 1,
        });
        mkdirSync(folder, { recursive: true });
        expect(await run(transport, line)).toMatchObject({
          stdout: `${folder}\n`,
          stderr: '',
          exitCode: 0,
        });
      }),
      { seed: 22, numRuns: 60 },
    );
  });
});
