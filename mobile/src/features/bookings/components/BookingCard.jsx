import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '#rules/money.js';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { BookingRow } from './BookingRow';
import { GiveUp } from './GiveUp';
import { SquadAction } from './SquadAction';
import { StatusBadge } from './StatusBadge';

export function BookingCard({ booking, now, highlighted }) {
  const { t } = useTranslation();
  const { price, currency, status, cancelReason } = booking;
  const amount = formatMoney(price, currency);
  return (
    <Card highlighted={highlighted} style={styles.card}>
      <BookingRow booking={booking} now={now} />
      <View style={styles.line}>
        <StatusBadge booking={booking} now={now} />
        <Text variant="label" color={status === 'confirmed' ? 'accent' : 'secondary'}>
          {status === 'confirmed'
            ? t('grounds.pair', { first: amount, second: t('bookings.payAtVenue') })
            : amount}
        </Text>
      </View>
      {cancelReason ? <Text color="secondary">{cancelReason}</Text> : null}
      <SquadAction compact booking={booking} now={now} />
      <GiveUp compact booking={booking} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
