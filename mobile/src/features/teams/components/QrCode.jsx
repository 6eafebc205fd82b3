import QRCode from 'react-native-qrcode-svg';
import { colors, sizes } from '../../../theme/tokens';

export function QrCode({ value }) {
  return (
    <QRCode value={value} size={sizes.qrCode} color={colors.page} backgroundColor={colors.text} />
  );
}
