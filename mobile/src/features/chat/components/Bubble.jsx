import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { colors, radii, sizes, space } from '../../../theme/tokens';

/** One message. Its `text` is null once its sender's account is deleted. */
export function Bubble({ mine, failed, sender, text, status }) {
  const { t } = useTranslation();
  return (
    <View accessible style={[styles.bubble, mine && styles.mine, failed && styles.failed]}>
      {sender ? (
        <Text variant="label" color="accent" numberOfLines={2}>
          {sender}
        </Text>
      ) : null}
      <Text selectable color={text === null ? 'muted' : 'text'}>
        {text ?? t('chat.erased')}
      </Text>
      <Text variant="caption" color={failed ? 'error' : 'secondary'} style={styles.status}>
        {status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    flexShrink: 1,
    alignSelf: 'flex-start',
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderBottomLeftRadius: radii.badge,
    borderWidth: sizes.hairline,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.badge,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentTint,
  },
  failed: { borderColor: colors.error },
  status: { alignSelf: 'flex-end' },
});
