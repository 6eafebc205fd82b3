import { format } from 'node:util';
import { cleanup, configure } from '@testing-library/react-native';
import { resetDevice } from './device';
import { resetWhereabouts } from './maps';
import { briefMatchers } from './matchers';
import { resetNetwork } from './network';
import { resetSockets } from './sockets';
import { resetTray } from './tray';

// With an empty cache, the first screen also waits for Babel to compile what React Native loads late.
configure({ asyncUtilTimeout: 30_000 });
expect.extend(briefMatchers);

// React takes a stack trace for each element that it makes, and Jest's are 100 frames deep.
Error.stackTraceLimit = 10;

const complaints = [];

beforeEach(async () => {
  // Replies from a real server come when they come, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error').mockImplementation((...parts) => complaints.push(format(...parts)));
  resetNetwork();
  resetSockets();
  resetTray();
  resetWhereabouts();
  await resetDevice();
});

// A React warning, a crashed screen or a missing text fails the test that caused it.
afterEach(() => {
  cleanup();
  expect(complaints.splice(0)).toEqual([]);
});
