import { readFileSync } from 'node:fs';
import { dirname, isAbsolute, relative } from 'node:path';
import { filesUnder, read } from './tools';

const HERMES_MAGIC = 'c61fbc03c103191f';

// Each has been read, and makes a request only if the app asks it to.
const CAN_MAKE_REQUESTS = [
  '@react-native-community/netinfo', // Its reachability check, which is off.
  'react-hook-form', // <Form action>
  'react-native',
  'react-native-svg', // <SvgUri>
  'react-native-worklets', // It defines XMLHttpRequest for worklets.
  'whatwg-fetch',
];
const REQUEST =
  /\bfetch\(|new (XMLHttpRequest|WebSocket|EventSource)|sendBeacon/;
const COMMENTS = /^\s*(\/\/|\/?\*).*/gm;

describe.each([
  'build/ios/main.jsbundle',
  'build/android/index.android.bundle',
])('%s, from `npm run bundle`', file => {
  let modules;

  beforeAll(() => {
    const { sources, sourcesContent } = JSON.parse(read(`${file}.map`));
    modules = sources.map((source, index) => ({
      path: isAbsolute(source) ? relative('.', source) : source,
      code: sourcesContent[index].replace(COMMENTS, ''),
    }));
  });

  test('is Hermes bytecode, in one piece', () => {
    expect(readFileSync(file).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    expect(
      filesUnder(dirname(file)).filter(name => name.endsWith('bundle')),
    ).toEqual([file]);
  });

  test('holds the app, and nothing from dev/ or test/', () => {
    const paths = modules.map(({ path }) => path);
    const unwanted =
      /^(dev|test|bench)\/|\.test\.|ssh2-server|react-native-web|sqlite-wasm/;

    expect(paths).toContain('src/App.tsx');
    expect(paths).toContain('node_modules/ssh2/lib/client.js');
    expect(paths.filter(path => unwanted.test(path))).toEqual([]);
  });

  test('has its worklets compiled', () => {
    const reanimated = modules.filter(({ path }) =>
      path.startsWith('node_modules/react-native-reanimated/'),
    );

    expect(
      reanimated.some(({ code }) => code.includes('.__workletHash = ')),
    ).toBe(true);
  });

  test('has no unreviewed code that can make a web request', () => {
    const owners = modules
      .filter(({ code }) => REQUEST.test(code))
      .map(
        ({ path }) =>
          /.*node_modules\/((@.+?\/)?.+?)\//.exec(path)?.[1] ?? path,
      );

    expect(owners).toContain('whatwg-fetch');
    expect(owners.filter(name => !CAN_MAKE_REQUESTS.includes(name))).toEqual(
      [],
    );
  });
});
