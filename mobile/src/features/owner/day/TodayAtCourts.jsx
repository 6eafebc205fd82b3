import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { byStart } from '#rules/day-sheet.js';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { dateOf } from '../../grounds/days';
import { FirstGround } from '../components/FirstGround';
import { DayRow } from './DayRow';
import { isFreeCell } from './layout';
import { useDaySheet } from './queries';

const SHOWN = 2;

/** For an owner's Home: how full today is, and who plays now or next. */
export function TodayAtCourts({ now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = dateOf(now);
  const courts = useDaySheet(date).data?.courts;
  if (!courts) return null;
  if (courts.length === 0) return <FirstGround />;
  const cells = courts.flatMap((court) => court.cells).sort(byStart);
  const bookings = cells.flatMap(({ booking }) => booking ?? []);
  const isToCome = ({ endAt }) => endAt > now;
  return (
    <Card variant="rows">
      <Row
        icon="view-grid-outline"
        title={t('daySheet.today')}
        subtitle={t('grounds.pair', {
          first: t('daySheet.bookings', { count: bookings.length }),
          second: t('daySheet.free', { count: cells.filter(isFreeCell).filter(isToCome).length }),
        })}
        onPress={() => navigation.navigate('OwnerConsole', { tab: 'bookings' })}
      />
      {bookings
        .filter(isToCome)
        .slice(0, SHOWN)
        .map((booking) => (
          <DayRow key={booking.id} booking={booking} date={date} />
        ))}
    </Card>
  );
}
