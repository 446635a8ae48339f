import type {
  AppPhase,
  AuthMethod,
  AuthResult,
  Services,
} from '../../src/services/types';
import { createTestSql } from './sqlite';

function watched<Value>(value: Value) {
  const listeners = new Set<(value: Value) => void>();
  return {
    current: () => value,
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(next: Value) {
      value = next;
      [...listeners].forEach(listener => listener(next));
    },
  };
}

/** A phone in memory, with real SQLite. Tests read and change `device`. */
export function createTestServices(ssh: Services['ssh']) {
  const device = {
    values: new Map<string, string>(),
    secrets: new Map<string, string>(),
    isDiskFull: false,
    isSecureStoreLocked: false,
    method: 'biometrics' as AuthMethod,
    /** A promise keeps the prompt open until it resolves. */
    authResult: 'passed' as AuthResult | Promise<AuthResult>,
    authReasons: [] as string[],
    haptics: [] as string[],
    clipboard: '',
    isAwake: false,
    appearance: '',
    online: watched(true),
    phase: watched<AppPhase>('active'),
    sql: createTestSql(),
  };

  function secrets() {
    if (device.isSecureStoreLocked) throw new Error('The store is locked');
    return device.secrets;
  }

  const services: Services = {
    ssh,
    sql: device.sql,
    online: device.online,
    appPhase: device.phase,
    secureStore: {
      read: async ref => secrets().get(ref) ?? null,
      write: async (ref, value) => void secrets().set(ref, value),
      remove: async ref => void secrets().delete(ref),
      list: async () => [...secrets().keys()],
    },
    deviceAuth: {
      method: async () => device.method,
      async authenticate(reason) {
        device.authReasons.push(reason);
        return device.authResult;
      },
    },
    keyValue: {
      get: key => device.values.get(key),
      set(key, value) {
        if (device.isDiskFull) throw new Error('No space left on device');
        device.values.set(key, value);
      },
    },
    clipboard: { copy: text => void (device.clipboard = text) },
    haptics: { play: kind => void device.haptics.push(kind) },
    keepAwake: { set: awake => void (device.isAwake = awake) },
    systemAppearance: { set: choice => void (device.appearance = choice) },
  };
  return { services, device };
}
