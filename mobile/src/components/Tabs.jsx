import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../theme/tokens';
import { Count } from './Count';
import { Tappable } from './Tappable';
import { Text } from './Text';

/**
 * Underlined tabs within a screen. `options` are `{value, label, count?, urgent?}`. `even` gives
 * each the same width, for labels that users wrote.
 */
export function Tabs({ options, value, onChange, even }) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.list}>
      {options.map(({ label, count, urgent, value: own }) => (
        <Tappable
          key={own}
          role="tab"
          label={count ? t('common.counted', { label, number: count }) : label}
          aria-selected={own === value}
          onPress={() => onChange(own)}
          style={[styles.tab, even && styles.even, own === value && styles.current]}
        >
          <Text
            variant="strong"
            color={own === value ? 'accent' : 'muted'}
            center
            numberOfLines={even ? 2 : undefined}
            style={styles.label}
          >
            {label}
          </Text>
          <Count value={count} quiet={!urgent} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', borderBottomWidth: sizes.hairline, borderColor: colors.line },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.xxs,
    borderBottomWidth: sizes.ring,
    borderColor: colors.clear,
  },
  even: { flexBasis: 0, padding: space.xs },
  current: { borderColor: colors.accent },
  label: { flexShrink: 1, minWidth: 0 },
});
