import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { TeamLogo } from '../../../components/TeamLogo';

/** What deleting the account would do, from `useDeletionPreview`. */
export function DeletionEffects({ teams, bookingCount, grounds, groundBookingCount }) {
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
    </>
  );
}

const Group = ({ title, children }) => (
  <Section title={title}>
    <Card variant="rows">{children}</Card>
  </Section>
);

const Cancelled = (row) => <Row tone="warning" icon="calendar-remove-outline" {...row} />;
