// Stand-ins for the phone itself. Everything above these is the code that ships.

// The preset's clock is a mock, which keeps a record of each call. React reads it for every component.
performance.now = Date.now;

// Each read of an export is a `require`, which Jest resolves afresh. This keeps the first answer.
jest.mock('react-native', () => {
  const known = new Map();
  return new Proxy(jest.requireActual('react-native'), {
    get(exports, name) {
      if (!known.has(name)) known.set(name, exports[name]);
      return known.get(name);
    },
  });
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = require('./device').netInfoModule;
  return jest.requireActual('@react-native-community/netinfo');
});
jest.mock('react-native-permissions', () => require('./device').permissions);
jest.mock('@notifee/react-native', () => require('./tray').notifee);
jest.mock('react-native-background-fetch', () => require('./waking').backgroundFetch);
jest.mock('socket.io-client', () => require('./sockets').socketClient);
jest.mock('react-native-keychain', () => require('./device').keychain);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-image-picker', () => require('./photos').imagePicker);
jest.mock('react-native-compressor', () => require('./photos').compressor);
jest.mock('@dr.pogodin/react-native-fs', () => require('./photos').fileSystem);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('react-native-maps', () => require('./maps').maps);
jest.mock('@react-native-community/geolocation', () => require('./maps').geolocation);
jest.mock('../../src/services/buildSettings', () => ({
  ...jest.requireActual('../../src/services/buildSettings'),
  HAS_MAPS_KEY: true,
}));
globalThis.FormData = require('./photos').FileFormData;

// Nothing is laid out here, so every view is a point until a test says otherwise.
jest.requireActual(
  '@react-native/jest-preset/jest/MockNativeMethods',
).default.getBoundingClientRect = () => ({ top: 0, bottom: 0 });
