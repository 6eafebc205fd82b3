import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';

// The shield of the app's icon, in assets/icon.svg.
const SHIELD =
  'M54 29 L74.5 36.5 V53 C74.5 66 66 75.5 54 80 C42 75.5 33.5 66 33.5 53 V36.5 Z ' +
  'M41.5 54.5 L50.5 63.5 L67 47 L62.6 42.6 L50.5 54.7 L45.9 50.1 Z';
const CENTRE = 54;
const RADIUS = 46;
const REACH = 400;

/** The shield in the centre circle of a pitch, above the app's name. */
export function Brand({ compact }) {
  const { t } = useTranslation();
  const marking = { stroke: colors.accentLine, strokeWidth: sizes.hairline };
  return (
    <View style={styles.brand}>
      <View aria-hidden style={styles.pitch}>
        <Svg
          width="100%"
          height={compact ? sizes.emblem : sizes.brand}
          viewBox={`${CENTRE - REACH} 6 ${2 * REACH} 96`}
          preserveAspectRatio="xMidYMid slice"
        >
          <Line x1={CENTRE - REACH} x2={CENTRE + REACH} y1={CENTRE} y2={CENTRE} {...marking} />
          <Circle cx={CENTRE} cy={CENTRE} r={RADIUS} fill={colors.card} {...marking} />
          <Path d={SHIELD} fill={colors.accent} fillRule="evenodd" />
        </Svg>
      </View>
      <Text variant={compact ? 'headline' : 'display'} level={1} center>
        {`${t('auth.brandLead')} `}
        <Text variant={compact ? 'headline' : 'display'} color="accent">
          {t('auth.brandAccent')}
        </Text>
      </Text>
      {!compact && (
        <Text variant="input" color="secondary" center>
          {t('auth.tagline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { gap: space.xs, marginBottom: space.lg },
  pitch: { marginHorizontal: -sizes.gutter, marginBottom: space.lg },
});
