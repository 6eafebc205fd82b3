import Clipboard from '@react-native-clipboard/clipboard';

/** Most desktop browsers have no share sheet, so there the message is copied. */
export async function shareText(message) {
  if (!navigator.share) {
    Clipboard.setString(message);
    return { copied: true };
  }
  await navigator.share({ text: message }).catch((error) => {
    // Closing the sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
  return { copied: false };
}
