import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { teamLink } from '#rules/links.js';
import { useConfig } from '../../../api/deployment';
import { ShareButtons } from '../../../components/ShareButtons';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { QrCode } from './QrCode';

/** A team's link three ways: a code to scan, the system's share sheet, and the clipboard. */
export function InviteSheet({ team: { name, username }, onClose, children }) {
  const { t } = useTranslation();
  const link = teamLink(useConfig().data.publicUrl, username);
  const message = t('teams.invite.message', { name, username, link });
  return (
    <Sheet visible title={t('teams.invite.action')} onClose={onClose}>
      {/* A sheet grows upwards, so news here does not move the code under a camera. */}
      {children}
      <View style={styles.poster}>
        <View accessible role="img" aria-label={t('teams.invite.qr', { name })} style={styles.code}>
          <QrCode value={link} />
        </View>
        <Text variant="heading" center>
          {t('teams.invite.scan', { username })}
        </Text>
        <Text selectable variant="label" color="secondary" center style={styles.link}>
          {link}
        </Text>
      </View>
      <ShareButtons message={message} words="teams.invite" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'center', gap: space.xs },
  // Scanners need dark on light, with a clear margin.
  code: {
    width: sizes.qrCode + 2 * space.xxl,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
    borderRadius: radii.form,
    backgroundColor: colors.text,
  },
  link: { alignSelf: 'stretch' },
});
