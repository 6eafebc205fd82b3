import AsyncStorage from '@react-native-async-storage/async-storage';

const CONNECTED = { isConnected: true, isInternetReachable: true };

const secrets = new Map();
const listeners = new Set();
let connection = CONNECTED;

export const keychain = {
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) => secrets.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) =>
    secrets.set(service, { username, password }),
  resetGenericPassword: async ({ service }) => secrets.delete(service),
};

export const netInfo = {
  configure: jest.fn(),
  refresh: async () => connection,
  addEventListener(listener) {
    listeners.add(listener);
    listener(connection);
    return () => listeners.delete(listener);
  },
};

export const isConnected = () => connection.isConnected;

/** Sets what NetInfo reports. */
export function reportConnection(state = CONNECTED) {
  connection = state;
  listeners.forEach((listener) => listener(state));
}

/** All that the phone holds, keychain included, as one text to search. */
export async function everythingStored() {
  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  return JSON.stringify([stored, [...secrets.values()]]);
}

export async function resetDevice() {
  secrets.clear();
  reportConnection();
  await AsyncStorage.clear();
}
