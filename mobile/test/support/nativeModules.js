// Stand-ins for the phone itself. Everything above these is the code that ships.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => require('./device').netInfo);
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
globalThis.FormData = require('./photos').FileFormData;
