import { Linking } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { colors, sizes } from '../theme/tokens';

/** A `Row` that leaves the app for `url`. A phone may have nothing that opens it, such as mail. */
export const LinkRow = ({ url, ...row }) => (
  <Row
    role="link"
    tone="neutral"
    trailing={<Icon name="open-in-new" size={sizes.icon.sm} color={colors.muted} />}
    onPress={() => Linking.openURL(url).catch(() => {})}
    {...row}
  />
);
