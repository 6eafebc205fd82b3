import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../api/me';
import { Count } from '../../../components/Count';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, space, TIGHT_TEXT_SCALE } from '../../../theme/tokens';
import { shortcuts } from '../shortcuts';

/** They work before `home` has loaded, and gain their counts when it has. */
export function Shortcuts({ home, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const offered = shortcuts
    .filter(({ role }) => !role || role === me.role)
    .filter(({ forLeaders }) => !forLeaders || home?.ledTeamCount > 0);
  return (
    <View style={styles.row}>
      {offered.map(({ route, title, short = title, icon, count }) => {
        const label = t(title);
        const number = home && count?.(home, now);
        return (
          <Tappable
            key={route}
            label={number ? t('common.counted', { label, number }) : label}
            style={styles.shortcut}
            onPress={() => navigation.navigate(route)}
          >
            <Text variant="caption" center maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              {t(short)}
            </Text>
            <View style={styles.disc}>
              <Icon name={icon} size={sizes.icon.md} color={colors.accent} />
              <Count value={number} style={styles.count} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  // Reversed, so that its words come before its count, as in its spoken name.
  shortcut: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.xs,
  },
  disc: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
  count: { position: 'absolute', top: -space.xs, right: -space.xs },
});
