import { until } from '../contract/harness';
import { createKeychain } from '../phone/keychainModule';
import { createMmkv } from '../phone/storage';
import { runOnPhone } from './phoneContext';
import { read } from './tools';

/** A native object whose other methods do nothing. */
const inert = (known = {}) =>
  new Proxy(known, { get: (_, name) => known[name] ?? (() => ({})) });
const withConstants = values => inert({ getConstants: () => values });

test('the release bundle draws Home, and does not start SSH', async () => {
  const drawn = [];
  // What `npm run bundle` handed to the Hermes compiler. Not Android's, which
  // ssh.test.ts overwrites with its own.
  const bundle = read('build/generated/ios/index.bundle');

  const phone = runOnPhone(bundle, 'ios', global => {
    const modules = {
      ...global.nativeModuleProxy,
      Appearance: inert({ getColorScheme: () => 'light' }),
      AppState: withConstants({ initialAppState: 'active' }),
      RNCSafeAreaContext: withConstants({
        initialWindowMetrics: {
          frame: { x: 0, y: 0, width: 390, height: 844 },
          insets: { top: 47, right: 0, bottom: 34, left: 0 },
        },
      }),
      NativePerformanceCxx: inert({ now: Date.now, timeOrigin: () => 0 }),
      RNKeychainManager: createKeychain('ios').native,
    };
    Object.assign(global, {
      nativeModuleProxy: new Proxy(modules, {
        get: (_, name) => modules[name] ?? inert(),
      }),
      nativeFabricUIManager: inert({
        createNode: (tag, type, root, props) => ({
          at: drawn.push(props?.text),
        }),
      }),
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      __nativeComponentRegistry__hasComponent: () => true,
      __OPSQLiteProxy: {
        open: () => inert({ execute: () => new Promise(() => {}) }),
      },
      __reanimatedModuleProxy: inert(),
      __workletsModuleProxy: inert({ createSynchronizable: () => inert() }),
      requestAnimationFrame() {},
      cancelAnimationFrame() {},
    });
    global.NitroModulesProxy.createHybridObject = () =>
      inert(createMmkv().library);
  });
  phone.global.RN$AppRegistry.runApplication('Thumbshell', {
    rootTag: 1,
    fabric: true,
  });
  await until(() => drawn.includes('Add a host first') || phone.errors.length);

  expect(phone.errors).toEqual([]);
  expect(drawn).toEqual(expect.arrayContaining(['Main', 'Hosts', 'Settings']));
  expect(phone.global.Buffer).toBeUndefined();
});
