import AsyncStorage from '@react-native-async-storage/async-storage';
import { DeviceEventEmitter } from 'react-native';

const CONNECTED = { isConnected: true };

const secrets = new Map();
let connection = CONNECTED;

export const keychain = {
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) => secrets.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) =>
    secrets.set(service, { username, password }),
  resetGenericPassword: async ({ service }) => secrets.delete(service),
};

/** As it is from a restart until the first unlock. Gives a function that unlocks it. */
export function lockKeychain() {
  const reading = jest.spyOn(secrets, 'get').mockRejectedValue(new Error('Locked'));
  return () => reading.mockRestore();
}

/** NetInfo's native half. The library's own JavaScript runs on top of it. */
export const netInfoModule = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => connection,
};

export const isConnected = () => connection.isConnected !== false;

/** Sets what the system reports. Only Android adds `isInternetReachable`, its own verdict. */
export function reportConnection(state = CONNECTED) {
  connection = state;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

/** What the user answers: `camera` is true or false, `location` 'precise', 'approximate' or false. */
export const allows = {};

/** Each of the system's permission prompts so far. */
export const prompts = [];

/** Android asks again at every request until it has the precise location. */
export function askForLocation() {
  if (allows.location !== 'precise' || !prompts.includes('location')) prompts.push('location');
}

export const permissions = {
  PERMISSIONS: {
    IOS: { CAMERA: 'camera' },
    ANDROID: { ACCESS_COARSE_LOCATION: 'coarse', ACCESS_FINE_LOCATION: 'fine' },
  },
  RESULTS: { GRANTED: 'granted' },
  request: async (permission) => (allows[permission] ? 'granted' : 'blocked'),
  async requestMultiple(wanted) {
    askForLocation();
    const given = { coarse: Boolean(allows.location), fine: allows.location === 'precise' };
    return Object.fromEntries(wanted.map((name) => [name, given[name] ? 'granted' : 'denied']));
  },
};

/** All that the phone holds, keychain included, as one text to search. */
export async function everythingStored() {
  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  return JSON.stringify([stored, [...secrets.values()]]);
}

export async function resetDevice() {
  secrets.clear();
  Object.assign(allows, { camera: true, location: 'precise' });
  prompts.length = 0;
  reportConnection();
  await AsyncStorage.clear();
}
