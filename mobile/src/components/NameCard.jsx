import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** A team or a person in a list. Empty `facts` are left out, and `children` are badges. */
export function NameCard({ picture, name, username, facts, onPress, children }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <View style={styles.top}>
        {picture}
        <View style={styles.names}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondary">
            {t('common.username', { username })}
          </Text>
          <Text variant="caption" color="muted">
            {facts.filter(Boolean).join(t('teams.separator'))}
          </Text>
        </View>
        <Icon name="chevron-right" size={sizes.icon.md} color={colors.muted} />
      </View>
      <View style={styles.badges}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, gap: space.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + space.xxs },
});
