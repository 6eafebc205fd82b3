import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

export const CAN_SHARE = true;

/** Offers `message` to the system's share sheet. */
export const shareText = (message) => Share.share({ message });

/** Rejects if the text did not reach the clipboard. */
export const copyText = async (text) => Clipboard.setString(text);
