import { installDevice, PLATFORMS } from './device';

const SSH_LIBRARIES = [
  'react-native-quick-crypto',
  'react-native-tcp-socket',
  'ssh2/lib/client.js',
];

test.each(PLATFORMS)(
  'index.js reaches Home on %s, with no SSH library loaded',
  async os => {
    const { mmkv } = installDevice(os);
    const loaded = [];
    for (const name of SSH_LIBRARIES)
      jest.doMock(name, () => loaded.push(name));
    const { AppRegistry, Platform } = require('react-native');
    const { createElement } = require('react');
    const { render } = require('@testing-library/react-native/pure');
    const register = jest.spyOn(AppRegistry, 'registerComponent');

    require('../../index');
    const [name, provide] = register.mock.lastCall;
    const app = render(createElement(provide()));

    try {
      await app.findByText('Add a host first', {}, { timeout: 20_000 });
      expect([name, Platform.OS]).toEqual(['Thumbshell', os]);
      expect(mmkv.library.createMMKV).toHaveBeenCalled();
      expect(loaded).toEqual([]);
    } finally {
      app.unmount();
    }
  },
  180_000,
);
