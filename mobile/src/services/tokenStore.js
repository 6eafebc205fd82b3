import * as Keychain from 'react-native-keychain';

const service = 'session-token';

export async function readToken() {
  const entry = await Keychain.getGenericPassword({ service });
  return entry ? entry.password : null;
}

export async function saveToken(token) {
  await Keychain.setGenericPassword('token', token, {
    service,
    // Readable while the phone is locked, and never restored from a backup onto another phone.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function clearToken() {
  await Keychain.resetGenericPassword({ service });
}
