import { readdirSync, rmSync } from 'node:fs';
import { PLATFORMS } from '../phone/device';
import { makeScratchFolder } from '../support/sshServer';
import { BUILD_TIMEOUT_MS, filesUnder, node, read, rock } from './tools';

// From the lockfile, since only direct dependencies are autolinked: a native
// library that another one pulls in would be bundled, and missing on the phone.
const libraries = Object.entries(JSON.parse(read('package-lock.json')).packages)
  .filter(([folder, { dev, optional }]) => folder && !dev && !optional)
  .map(([folder]) => folder)
  .filter(folder => readdirSync(folder).some(name => name.endsWith('.podspec')))
  .map(folder => JSON.parse(read(`${folder}/package.json`)))
  .filter(({ name }) => name !== 'react-native');

describe.each(PLATFORMS)('on %s', os => {
  test('every native library is autolinked', async () => {
    const { dependencies } = JSON.parse(await rock('config', '-p', os));
    const names = libraries.map(({ name }) => name);

    expect(names).toContain('react-native-keychain');
    expect(names.filter(name => !dependencies[name]?.platforms[os])).toEqual(
      [],
    );
  });

  test(
    'codegen writes the bindings of each library that ships none',
    async () => {
      const folder = makeScratchFolder();
      const script =
        'node_modules/react-native/scripts/generate-codegen-artifacts.js';
      try {
        await node(script, '-p', '.', '-t', os, '-o', folder, '-f');
        const written = filesUnder(folder).join('\n');
        const specs = libraries
          .map(({ codegenConfig }) => codegenConfig)
          .filter(spec => spec && !spec.includesGeneratedCode)
          .map(({ name }) => name);

        expect(specs).toContain('rnscreens');
        expect(specs.filter(name => !written.includes(name))).toEqual([]);
      } finally {
        rmSync(folder, { recursive: true });
      }
    },
    BUILD_TIMEOUT_MS,
  );
});
