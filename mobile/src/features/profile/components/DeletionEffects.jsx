import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { TeamLogo } from '../../../components/TeamLogo';

/** What deleting the account would do, from `useDeletionPreview`. */
export function DeletionEffects({
  teams,
  bookingCount,
  grounds,
  groundBookingCount,
  tournaments,
  places = [],
  placeCount,
}) {
  const { t } = useTranslation();
  return (
    <>
      {teams.length > 0 && (
        <Group title={t('profile.deletion.teams')}>
          {teams.map((team) => (
            <Row
              key={team.id}
              leading={<TeamLogo team={team} />}
              title={team.name}
              subtitle={t(`profile.deletion.outcome.${team.outcome}`, {
                heir: team.heirName,
                context: team.nameCount > 0 ? 'names' : undefined,
              })}
            />
          ))}
        </Group>
      )}
      {placeCount > 0 && (
        <Group title={t('profile.deletion.places')}>
          <Row
            tone="warning"
            icon="map-marker-outline"
            title={places.join('; ')}
            subtitle={t('profile.deletion.placeCount', { count: placeCount })}
          />
        </Group>
      )}
      {bookingCount > 0 && (
        <Group title={t('profile.deletion.bookings')}>
          <Cancelled title={t('profile.deletion.bookingCount', { count: bookingCount })} />
        </Group>
      )}
      {grounds.length > 0 && (
        <Group title={t('profile.deletion.grounds')}>
          {grounds.map(({ id, name }) => (
            <Row
              key={id}
              tone="warning"
              icon="stadium-variant"
              title={name}
              subtitle={t('profile.deletion.groundCloses')}
            />
          ))}
          {groundBookingCount > 0 && (
            <Cancelled
              title={t('profile.deletion.bookingCount', { count: groundBookingCount })}
              subtitle={t('profile.deletion.bookersTold')}
            />
          )}
        </Group>
      )}
      {tournaments.length > 0 && (
        <Group title={t('profile.deletion.tournaments')}>
          {tournaments.map(({ id, name }) => (
            <Cancelled key={id} title={name} subtitle={t('profile.deletion.calledOff')} />
          ))}
        </Group>
      )}
    </>
  );
}

const Group = ({ title, children }) => (
  <Section title={title}>
    <Card variant="rows">{children}</Card>
  </Section>
);

const Cancelled = (row) => <Row tone="warning" icon="calendar-remove-outline" {...row} />;
