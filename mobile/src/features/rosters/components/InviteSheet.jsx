import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { teamLink } from '#rules/links.js';
import { useConfig } from '../../../api/deployment';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { CAN_SHARE, copyText, shareText } from '../../../services/share';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { QrCode } from './QrCode';

/** A team's link three ways: a code to scan, the system's share sheet, and the clipboard. */
export function InviteSheet({ team: { name, username }, onClose }) {
  const { t } = useTranslation();
  const link = teamLink(useConfig().data.publicUrl, username);
  const message = t('teams.invite.message', { name, username, link });
  const [outcome, setOutcome] = useState(null);

  const fail = (words) => () => setOutcome({ tone: 'error', message: t(words) });
  const share = () => shareText(message).then(() => setOutcome(null), fail('teams.invite.failed'));
  const copy = () =>
    copyText(message).then(
      () => setOutcome({ tone: 'success', message: t('teams.invite.copied') }),
      fail('teams.invite.notCopied'),
    );

  return (
    <Sheet visible title={t('teams.invite.action')} onClose={onClose}>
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
      {outcome && <Callout {...outcome} />}
      <View style={styles.buttons}>
        <Button
          variant={CAN_SHARE ? 'secondary' : 'primary'}
          icon="content-copy"
          title={t('teams.invite.copy')}
          onPress={copy}
          style={styles.button}
        />
        {CAN_SHARE && (
          <Button
            icon="share-variant"
            title={t('teams.invite.share')}
            onPress={share}
            style={styles.button}
          />
        )}
      </View>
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
