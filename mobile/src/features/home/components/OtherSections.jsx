import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOpen } from '#rules/challenges.js';
import { Card } from '../../../components/Card';
import { UpcomingBookings } from '../../bookings/components/UpcomingBookings';
import { FeaturedTournaments } from '../../tournaments/components/FeaturedTournaments';
import { EmptyLine } from './EmptyLine';
import { PendingChallenges } from './PendingChallenges';

const EMPTY = {
  challenges: { icon: 'sword-cross', title: 'home.noChallenges', route: 'Challenges' },
  bookings: { icon: 'stadium-variant', title: 'bookings.none.upcoming', route: 'Grounds' },
  tournaments: { icon: 'trophy-outline', title: 'tournaments.noneNearby', route: 'Tournaments' },
};

/** Challenges, bookings and tournaments. Those with nothing in them come last, a line each. */
export function OtherSections({
  home: { challenges: loaded, bookings: booked, tournaments },
  now,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The server sends no word when a challenge's time passes.
  const challenges = loaded.filter((challenge) => isOpen(challenge, now));
  const bookings = booked.filter(({ endAt }) => endAt > now);
  const empty = Object.entries({ challenges, bookings, tournaments })
    .filter(([, items]) => items.length === 0)
    .map(([name]) => EMPTY[name]);
  return (
    <>
      {challenges.length > 0 && <PendingChallenges challenges={challenges} now={now} />}
      {bookings.length > 0 && <UpcomingBookings bookings={bookings} now={now} />}
      {tournaments.length > 0 && <FeaturedTournaments tournaments={tournaments} />}
      {empty.length > 0 && (
        <Card variant="rows">
          {empty.map(({ icon, title, route }) => (
            <EmptyLine
              key={route}
              icon={icon}
              title={t(title)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
