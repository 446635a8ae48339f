import { createCryptoModules } from './cryptoModule';
import { createKeychain } from './keychainModule';
import { createMmkv, createOpSqlite } from './storage';
import { createTcp } from './tcpModule';

export const PLATFORMS = ['ios', 'android'];

/**
 * Gives the modules required after it a fresh phone. Apart from the two storage
 * libraries, each library's own JavaScript runs, on a stand-in native half.
 */
export function installDevice(os) {
  jest.resetModules();
  jest.dontMock('react-native/Libraries/AppState/AppState');
  for (const name of ['Platform', 'BackHandler']) {
    const path = `react-native/Libraries/Utilities/${name}`;
    if (os !== 'ios') jest.doMock(path, () => require(`${path}.${os}.js`));
    else jest.dontMock(path);
  }

  const mmkv = createMmkv();
  const opSqlite = createOpSqlite();
  jest.doMock('react-native-mmkv', () => mmkv.library);
  jest.doMock('@op-engineering/op-sqlite', () => opSqlite);

  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const emit = (event, body) => DeviceEventEmitter.emit(event, body);
  const emitter = { addListener() {}, removeListeners() {} };
  const keychain = createKeychain(os);
  const tcp = createTcp(os, emit);
  const keepAwake = {
    activateKeepAwake: jest.fn(),
    deactivateKeepAwake: jest.fn(),
  };
  jest.doMock('@sayem314/react-native-keep-awake', () => keepAwake);

  const native = Object.assign(NativeModules, {
    RNKeychainManager: keychain.native,
    TcpSockets: tcp.native,
    QuickBase64: createCryptoModules().base64,
    RNCClipboard: { ...emitter, setString: jest.fn() },
    RNHapticFeedback: { trigger: jest.fn() },
    RNCNetInfo: {
      ...emitter,
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    AppState: {
      ...emitter,
      getConstants: () => ({ initialAppState: 'active' }),
      getCurrentAppState() {},
    },
    Appearance: {
      ...emitter,
      getColorScheme: () => 'light',
      setColorScheme: jest.fn(),
    },
  });

  return { native, emit, keychain, tcp, mmkv, opSqlite, keepAwake };
}
