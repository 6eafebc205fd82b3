import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { teamLink } from '#rules/links.js';
import { isLeader } from '#rules/roster.js';
import { useConfig } from '../../../api/deployment';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { ShareButtons } from '../../../components/ShareButtons';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { useTeam } from '../queries';
import { InviteByUsername } from './InviteByUsername';
import { QrCode } from './QrCode';

/** A team's link to scan, share or copy. A leader can also invite one player by username. */
export function InviteSheet({ team, onClose, children }) {
  const { t } = useTranslation();
  const { id, name, username } = team;
  const leads = isLeader(useTeam(id).data?.viewer.role);
  const [byUsername, setByUsername] = useState(false);
  const link = teamLink(useConfig().data.publicUrl, username);
  const message = t('teams.invite.message', { name, username, link });
  if (byUsername && leads) return <InviteByUsername team={team} onClose={onClose} />;
  return (
    <Sheet visible title={t('teams.invite.action')} onClose={onClose}>
      {/* A sheet grows upwards, so news here does not move the code under a camera. */}
      {children}
      {leads && (
        <Card variant="rows">
          <Row
            icon="at"
            title={t('invitations.byUsername')}

            onPress={() => setByUsername(true)}
          />
        </Card>
      )}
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
