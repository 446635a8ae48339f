import type { SecureStore, Services } from '../../src/services/types';
import type { Device } from '../device/device';
import { createRelaySsh } from '../relay/relaySsh';
import { setAppearance } from './appearance';
import { dialRelay } from './devProcess';
import type { Install, Shelf } from './install';

function createSecureStore(secrets: Shelf, device: Device): SecureStore {
  const whenUnlocked = <Result>(action: () => Result): Promise<Result> =>
    new Promise(resolve => {
      if (device.state.getState().secureStoreLocked) {
        throw new Error('The secure store is locked.');
      }
      resolve(action());
    });
  return {
    read: ref => whenUnlocked(() => secrets.get(ref) ?? null),
    write: (ref, value) => whenUnlocked(() => secrets.set(ref, value)),
    remove: ref => whenUnlocked(() => secrets.remove(ref)),
    list: () => whenUnlocked(() => secrets.keys()),
  };
}

export function createServices(install: Install, device: Device): Services {
  const online = device.watch('online');
  return {
    ssh: createRelaySsh(dialRelay, online),
    secureStore: createSecureStore(install.secrets, device),
    deviceAuth: device.auth,
    keyValue: install.keyValue,
    sql: install.sql,
    online,
    appPhase: device.watch('phase'),
    clipboard: { copy: text => void navigator.clipboard.writeText(text) },
    // A computer has nothing to vibrate.
    haptics: { play() {} },
    keepAwake: { set: awake => device.state.setState({ awake }) },
    systemAppearance: { set: setAppearance },
  };
}
