import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../api/online';
import { colors, sizes, space, tones } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View accessible role="status" style={styles.banner}>
      <Icon name="wifi-off" size={sizes.icon.sm} color={colors.warning} />
      <Text variant="label" color="warning">
        {t('common.offline')}
      </Text>
      <Text variant="caption" style={styles.hint}>
        {t('common.offlineHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: space.sm,
    backgroundColor: tones.warning.tint,
  },
  hint: { flex: 1 },
});
