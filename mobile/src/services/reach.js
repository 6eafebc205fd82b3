import { Linking } from 'react-native';

/** Calls (`tel`) or writes to (`mailto`) a contact. With no app for that, it is still there to read. */
export const reach = (scheme, contact) =>
  Linking.openURL(`${scheme}:${contact.replace(/[^\w@+.-]/gu, encodeURIComponent)}`).catch(
    () => {},
  );
