import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../api/me';
import { Card } from '../../../components/Card';
import { Count } from '../../../components/Count';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { shortcuts } from '../shortcuts';

/** They work before `home` has loaded, and gain their counts when it has. */
export function Shortcuts({ home, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const offered = shortcuts
    .filter(({ role }) => !role || role === me.role)
    .filter(({ forLeaders }) => !forLeaders || home?.ledTeamCount > 0);
  // Three to a row, unless that would leave one alone in the last.
  const inPairs = offered.length % 3 === 1;
  return (
    <View style={styles.row}>
      {offered.map(({ route, title, icon, count }) => {
        const label = t(title);
        const number = home && count?.(home, now);
        return (
          <Card
            key={route}
            label={number ? t('common.counted', { label, number }) : label}
            style={[styles.shortcut, inPairs && styles.paired]}
            onPress={() => navigation.navigate(route)}
          >
            <Icon name={icon} size={sizes.icon.lg} color={colors.accent} />
            <Text variant="label" center>
              {label}
            </Text>
            <Count value={number} style={styles.count} />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  paired: { flexBasis: '40%' },
  count: { position: 'absolute', top: space.sm, right: space.sm },
});
