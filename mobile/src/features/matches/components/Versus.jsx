import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { TeamLogo } from '../../../components/TeamLogo';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, space, TIGHT_TEXT_SCALE } from '../../../theme/tokens';

/**
 * One side, or two face to face. A side is `{team, placeholder?, badge?}`, where `badge` is a node. A
 * `score` takes the place of the "vs" disc, and `onOpenTeam(team)` makes each side a button.
 */
export function Versus({ home, away, score, size = 'xl', onOpenTeam }) {
  const { t } = useTranslation();
  return (
    <View style={styles.versus}>
      <Side {...home} size={size} onOpen={onOpenTeam} />
      {away && (
        <>
          <View style={[styles.middle, { minHeight: sizes.avatar[size] }]}>
            {score ? (
              <Text variant="headline">{score}</Text>
            ) : (
              <View style={styles.disc}>
                <Text variant="overline" color="secondary">
                  {t('matches.versus')}
                </Text>
              </View>
            )}
          </View>
          <Side {...away} size={size} onOpen={onOpenTeam} />
        </>
      )}
    </View>
  );
}

function Side({ team, placeholder, badge, size, onOpen }) {
  const opens = onOpen && team.id;
  const Frame = opens ? Tappable : View;
  const side = sizes.avatar[size];
  return (
    <View style={styles.side}>
      <Frame style={styles.identity} {...(opens && { onPress: () => onOpen(team) })}>
        {team ? (
          <TeamLogo team={team} size={size} />
        ) : (
          <View style={[styles.vacant, { width: side, borderRadius: side * sizes.logoCorner }]}>
            <Icon name="shield-outline" size={sizes.icon.lg} color={colors.muted} />
          </View>
        )}
        <Text
          variant="strong"
          color={team ? 'text' : 'muted'}
          center
          numberOfLines={3}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        >
          {team?.name ?? placeholder}
        </Text>
      </Frame>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  versus: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, alignItems: 'center', gap: space.sm },
  identity: { maxWidth: '100%', flexGrow: 1, alignItems: 'center', gap: space.sm },
  badge: { maxWidth: '100%' },
  middle: { alignSelf: 'flex-start', justifyContent: 'center' },
  disc: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.fieldLine,
    backgroundColor: colors.page,
  },
  vacant: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
});
