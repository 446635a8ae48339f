import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import { version } from '../../package.json';
import { filesUnder, node, read } from './tools';
import { readXml } from './xml';

const APP = 'ios/Thumbshell';
const ASSETS = `${APP}/Images.xcassets`;
const project = XcodeProject.open(resolve(`${APP}.xcodeproj/project.pbxproj`));
const [target] = project.rootObject.props.targets;

const pathsIn = phase =>
  phase.props.files.map(file => file.props.fileRef.getRealPath());

/** The parser is an ES module, which Jest cannot load. */
async function readPlist(file) {
  const script = `import { parse } from 'plist';
    console.log(JSON.stringify(parse(process.argv[1])));`;
  return JSON.parse(
    await node('--input-type=module', '-e', script, read(file)),
  );
}

test('the project builds exactly the files of the app and its fonts', () => {
  const onDisk = [APP, 'assets/fonts']
    .flatMap(folder => readdirSync(folder).map(name => resolve(folder, name)))
    .filter(file => !/^(Info\.plist|\.)/.test(basename(file)));
  const built = [
    target.getSourcesBuildPhase(),
    target.getResourcesBuildPhase(),
  ];

  expect(built.flatMap(pathsIn).sort()).toEqual(onDisk.sort());
});

test('both configurations have the app’s id, version and minimum iOS', () => {
  const { buildConfigurations } = target.props.buildConfigurationList.props;
  const [, minimum] = /minimum_ios = '(.+)'/.exec(read('ios/Podfile'));

  expect(buildConfigurations).toHaveLength(2);
  for (const { buildSettings } of buildConfigurations.map(each => each.props)) {
    expect(String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(minimum);
    expect(buildSettings).toMatchObject({
      INFOPLIST_FILE: 'Thumbshell/Info.plist',
      MARKETING_VERSION: version,
      PRODUCT_BUNDLE_IDENTIFIER: 'app.thumbshell',
    });
  }
});

test('the scheme names only the app’s target', () => {
  const scheme = readXml(
    `${APP}.xcodeproj/xcshareddata/xcschemes/Thumbshell.xcscheme`,
  );

  expect(new Set(JSON.stringify(scheme).match(/[0-9A-F]{24}/g))).toEqual(
    new Set([target.uuid]),
  );
});

test('Info.plist lists every font, and explains only what the app uses', async () => {
  const info = await readPlist(`${APP}/Info.plist`);
  const fonts = readdirSync('assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );

  expect(info.UIAppFonts).toEqual(fonts);
  expect(
    Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
  ).toEqual([
    ['NSFaceIDUsageDescription', expect.stringContaining('Thumbshell')],
    ['NSLocalNetworkUsageDescription', expect.stringContaining('Thumbshell')],
  ]);
});

test('the privacy manifest declares no tracking and no data', async () => {
  expect(await readPlist(`${APP}/PrivacyInfo.xcprivacy`)).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('the asset catalogue names exactly the images that it holds', () => {
  const files = filesUnder(ASSETS);
  const named = files
    .filter(file => file.endsWith('.json'))
    .flatMap(file =>
      (JSON.parse(read(file)).images ?? []).map(({ filename }) =>
        join(dirname(file), filename),
      ),
    );

  expect(named.sort()).toEqual(
    files.filter(file => file.endsWith('.png')).sort(),
  );
});

test('the store icon is 1024 pixels, with no alpha channel', () => {
  const png = readFileSync(`${ASSETS}/AppIcon.appiconset/light.png`);
  const RGB = 2;

  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
    1024,
    1024,
    RGB,
  ]);
});

test('the launch screen names assets that exist', () => {
  const { image, namedColor } = readXml(`${APP}/LaunchScreen.storyboard`)
    .document.resources;

  expect(readdirSync(ASSETS)).toEqual(
    expect.arrayContaining([
      `${image.name}.imageset`,
      `${namedColor.name}.colorset`,
    ]),
  );
});
