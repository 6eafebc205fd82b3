import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '#rules/money.js';
import { Badge } from '../../../components/Badge';
import { SkillBadge } from '../../../components/SkillBadge';
import { space } from '../../../theme/tokens';
import { useNow } from '../../../utils/clock';
import { formatWhen } from '../../../utils/time';
import { Fact } from '../../matches/components/Facts';
import { KIND_ICONS, needsText } from '../../matches/wanted/looks';

/** When, where, the share and what is needed. `children` are more badges. */
export function PostFacts({ post, children }) {
  const { t } = useTranslation();
  const now = useNow();
  const place = [post.groundName, post.cityName].filter(Boolean).join(t('teams.separator'));
  return (
    <View style={styles.facts}>
      <Fact icon="calendar-clock" variant="strong" text={formatWhen(post.startAt, now)} />
      <Fact icon="map-marker-outline" text={place} />
      {post.share ? (
        <Fact
          icon="cash"
          text={t('wanted.share', { share: formatMoney(post.share, post.currency) })}
        />
      ) : null}
      {post.note ? <Fact icon="message-text-outline" color="secondary" text={post.note} /> : null}
      <View style={styles.badges}>
        {post.open ? (
          <Badge tone="accent" icon={KIND_ICONS[post.kind]} label={needsText(t, post)} />
        ) : (
          <Badge icon="cancel" label={t('wanted.closed')} />
        )}
        <SkillBadge skill={post.skill} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flex: 1, gap: space.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
