import { Share } from 'react-native';

/** Offers `message` to the system's share sheet. Resolves to `{copied}`. */
export async function shareText(message) {
  await Share.share({ message });
  return { copied: false };
}
