import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { AuthResult, DeviceAuth } from '../types';

// Android reports a key that it has dropped as an internal error.
const DEAD_ITEM = [ERROR_CODE.AUTH_INVALIDATED, ERROR_CODE.INTERNAL_ERROR];

const REFUSALS: Partial<Record<ERROR_CODE, AuthResult>> = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.PASSCODE_NOT_SET]: 'noPasscode',
};

function codeOf(error: unknown): ERROR_CODE {
  return (error as { code: ERROR_CODE }).code;
}

/**
 * The keychain has no call that only prompts, so this reads an item that needs
 * authentication. A missing item gives `false` with no prompt, and a write may
 * not prompt either: only reading the item back counts.
 */
async function readGate(reason: string): Promise<boolean> {
  const gate = {
    service: 'gate',
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: { title: reason },
  };
  try {
    if (await getGenericPassword(gate)) return true;
  } catch (error) {
    if (!DEAD_ITEM.includes(codeOf(error))) throw error;
  }
  // On Android a write alone would use the dead key again.
  await resetGenericPassword(gate);
  await setGenericPassword('gate', 'gate', {
    ...gate,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Left to choose, Android may pick a cipher that never prompts.
    storage: STORAGE_TYPE.AES_GCM,
  });
  return Boolean(await getGenericPassword(gate));
}

export const deviceAuth: DeviceAuth = {
  async method() {
    try {
      if (!(await isPasscodeAuthAvailable())) return 'none';
      return (await getSupportedBiometryType()) ? 'biometrics' : 'passcode';
    } catch {
      return 'none';
    }
  },

  async authenticate(reason) {
    try {
      if (!(await isPasscodeAuthAvailable())) return 'noPasscode';
      return (await readGate(reason)) ? 'passed' : 'failed';
    } catch (error) {
      return REFUSALS[codeOf(error)] ?? 'failed';
    }
  },
};
