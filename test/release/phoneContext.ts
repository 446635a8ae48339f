import vm from 'node:vm';
import { createCryptoModules } from '../phone/cryptoModule';
import { createTcp } from '../phone/tcpModule';

// What V8 has and Hermes lacks.
const AS_HERMES = `
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  delete globalThis.Atomics;
  delete Object.getPrototypeOf(Uint8Array)[Symbol.species];
  globalThis`;

/**
 * Runs a bundle with only what React Native's host puts in an engine: timers,
 * logging and native modules. The bundle's own start-up code adds the rest.
 */
export function runOnPhone(bundle, os, addNatives?) {
  const errors = [];
  let timersRun = true;
  const context = vm.createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    HermesInternal: { hasPromise: () => true },
    nativeLoggingHook: (message, level) => level > 1 && errors.push(message),
    setTimeout: (callback, delay) =>
      Number(setTimeout(() => timersRun && callback(), delay).unref()),
    setInterval: (...args) => Number(setInterval(...args).unref()),
    clearTimeout,
    clearInterval,
  });
  const global = vm.runInContext(AS_HERMES, context);

  const { nitro, base64 } = createCryptoModules(global);
  const tcp = createTcp(os, (event, body) =>
    global.underTest.DeviceEventEmitter.emit(event, body),
  );
  const constants = values => ({ getConstants: () => values });
  global.NitroModulesProxy = {
    ...nitro,
    version: require('react-native-nitro-modules/package.json').version,
  };
  global.nativeModuleProxy = {
    TcpSockets: tcp.native,
    QuickBase64: base64,
    NativeMicrotasksCxx: { queueMicrotask },
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86 },
    }),
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    ExceptionsManager: { reportException: error => errors.push(error.message) },
    ScriptManager: {},
    DeviceInfo: constants({ Dimensions: { window: { scale: 3 } } }),
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => false }),
  };

  addNatives?.(global);
  vm.runInContext(bundle, context, { filename: 'bundle.js' });
  const pauseTimers = () => (timersRun = false);
  return { ...global.underTest, global, tcp, errors, pauseTimers };
}
