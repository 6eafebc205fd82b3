import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { Bar, mostBooked } from './Bar';

function countsText(t, { bookings, noShows }) {
  const first = t('totals.bookingCount', { count: bookings });
  if (noShows === 0) return first;
  return t('grounds.pair', { first, second: t('totals.noShowCount', { count: noShows }) });
}

export function CourtTotals({ courts }) {
  const { t } = useTranslation();
  const most = mostBooked(courts);
  return (
    <Card style={styles.card}>
      {courts.map((court) => (
        <View key={court.groundId} accessible style={styles.court}>
          <Text variant="strong">{court.groundName}</Text>
          {court.bookings > 0 && (
            <>
              <Bar booked={court.booked} paid={court.paid} most={most} />
              <Text variant="label">{t('totals.amounts', court)}</Text>
            </>
          )}
          <Text variant="caption" color="secondary">
            {countsText(t, court)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  court: { gap: space.xs },
});
