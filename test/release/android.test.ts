import { existsSync } from 'node:fs';
import { join, parse } from 'node:path';
import { version } from '../../package.json';
import { filesUnder, read, rock } from './tools';
import { readXml } from './xml';

const MAIN = 'android/app/src/main';
const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
const gradle = read('android/app/build.gradle');

const listOf = value => [value ?? []].flat();
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

function resourcesIn(file) {
  const { dir, name } = parse(file);
  const [type] = parse(dir).name.split('-');
  if (type !== 'values') return [`${type}/${name}`];
  return Object.entries(readXml(file).resources).flatMap(([kind, values]) =>
    listOf(values).map(value => `${kind}/${value.name}`),
  );
}

test.each(filesUnder(MAIN).filter(file => file.endsWith('.xml')))(
  '%s parses, and names only resources that exist',
  file => {
    const defined = filesUnder(`${MAIN}/res`).flatMap(resourcesIn);
    const named = captures(read(file), /@(\w+\/\w+)/g);

    expect(() => readXml(file)).not.toThrow();
    expect(defined).toEqual(expect.arrayContaining(named));
  },
);

test('the manifest names classes that exist, and they start the app', () => {
  const source = ({ name }) =>
    read(`${MAIN}/java/app/thumbshell/${name.slice(1)}.kt`);

  expect(source(manifest.application)).toContain('package app.thumbshell');
  expect(source(manifest.application.activity)).toContain('= "Thumbshell"');
});

test('Gradle has the app’s id and version, and names files that exist', () => {
  const paths = captures(gradle, /file\("(.+?)"\)/g);

  expect(gradle).toContain('applicationId "app.thumbshell"');
  expect(gradle).toContain(`versionName "${version}"`);
  expect(paths).not.toEqual([]);
  expect(paths.filter(path => !existsSync(join('android/app', path)))).toEqual(
    [],
  );
});

test('a release is never signed with the debug key', () => {
  expect(gradle).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
});

test('with its libraries’ manifests, it asks only for what it uses', async () => {
  const { dependencies } = JSON.parse(await rock('config', '-p', 'android'));
  const requests = Object.values(dependencies)
    .map(({ root }) => `${root}/android/src/main/AndroidManifest.xml`)
    .filter(file => existsSync(file))
    .map(file => readXml(file).manifest)
    .concat(manifest)
    .flatMap(each => listOf(each['uses-permission']));
  const asked = new Set();
  for (const { name, node } of requests) {
    asked[node === 'remove' ? 'delete' : 'add'](name.split('.').pop());
  }

  expect(asked).toEqual(
    new Set(['ACCESS_NETWORK_STATE', 'INTERNET', 'USE_BIOMETRIC', 'VIBRATE']),
  );
});

test('backups hold only the records, and only if encrypted', () => {
  const rules = name =>
    readXml(`${MAIN}/res/${manifest.application[name].slice(1)}.xml`);
  const include = { domain: 'file', path: 'mmkv' };

  expect(rules('fullBackupContent')['full-backup-content']).toEqual({
    include: { ...include, requireFlags: 'clientSideEncryption' },
  });
  expect(rules('dataExtractionRules')['data-extraction-rules']).toEqual({
    'cloud-backup': { include, disableIfNoEncryptionCapabilities: 'true' },
    'device-transfer': { include },
  });
});
