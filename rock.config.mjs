import { platformAndroid } from '@rock-js/platform-android';
import { platformIOS } from '@rock-js/platform-ios';
import { pluginRepack } from '@rock-js/plugin-repack';

export default {
  // Re.Pack's dev server needs this path, and the plugin does not pass it on.
  bundler: api =>
    pluginRepack({ reactNativePath: api.getReactNativePath() })(api),
  platforms: { android: platformAndroid(), ios: platformIOS() },
  // Builds stay on the builder's machine.
  remoteCacheProvider: null,
};
