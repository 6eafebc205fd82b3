import { getFileSize } from 'react-native-compressor';

/** A picture as a part of a `FormData`, or null once the system has cleared its file away. */
export async function uploadPart({ uri, type }) {
  const bytes = await getFileSize(uri).catch(() => 0);
  return Number(bytes) > 0 ? { uri, type, name: 'picture' } : null;
}
