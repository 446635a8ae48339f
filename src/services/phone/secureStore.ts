import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from '../types';

// Sets these items apart from the one that device authentication keeps.
const PREFIX = 'secret.';

export const secureStore: SecureStore = {
  async read(ref) {
    const item = await getGenericPassword({ service: PREFIX + ref });
    return item ? item.password : null;
  },

  async write(ref, value) {
    await setGenericPassword(ref, value, {
      service: PREFIX + ref,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      cloudSync: false,
      // Android's other ciphers prompt, and its RSA holds only 245 bytes.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async remove(ref) {
    await resetGenericPassword({ service: PREFIX + ref });
  },

  async list() {
    // Without this option, iOS prompts for the item that needs authentication.
    const services = await getAllGenericPasswordServices({ skipUIAuth: true });
    return services
      .filter(service => service.startsWith(PREFIX))
      .map(service => service.slice(PREFIX.length));
  },
};
