import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '#rules/money.js';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { BAR_COLORS } from './Bar';

/** The four totals. The two amounts are also the bars' legend. */
export function Figures({ total: { currency, booked, paid, bookings, noShows } }) {
  const { t } = useTranslation();
  const figures = {
    booked: formatMoney(booked, currency),
    paid: formatMoney(paid, currency),
    bookings,
    noShows,
  };
  return (
    <Card style={styles.card}>
      {Object.entries(figures).map(([name, value]) => (
        <View key={name} accessible style={styles.figure}>
          <View style={styles.name}>
            {BAR_COLORS[name] && (
              <View style={[styles.swatch, { backgroundColor: BAR_COLORS[name] }]} />
            )}
            <Text variant="label" color="secondary">
              {t(`totals.${name}`)}
            </Text>
          </View>
          <Text variant="heading">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { minWidth: '47%', maxWidth: '100%', gap: space.xxs },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: space.sm, height: space.sm, borderRadius: space.xxs },
});
