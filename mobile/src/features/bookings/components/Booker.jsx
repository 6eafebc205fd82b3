import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ContactRow } from './ContactRow';

/** Who booked, for the squad or the owner. Only the owner gets a `contact` and their record. */
export function Booker({
  booker: { displayName, username, avatarUrl, contact, noShows, barred },
  note,
}) {
  const { t } = useTranslation();
  return (
    <Section title={t('bookings.bookedBy')}>
      <Card variant="rows">
        <Row
          leading={<Avatar name={displayName} url={avatarUrl} size="sm" />}
          title={displayName ?? t('terms.deletedUser')}
          subtitle={username ? t('common.username', { username }) : note}
        />
        {contact ? <ContactRow contact={contact} /> : null}
        {noShows > 0 && (
          <Row
            icon="alert-outline"
            tone="warning"
            title={t('bookings.noShows', { count: noShows })}
          />
        )}
        {barred && (
          <Row icon="account-cancel-outline" tone="neutral" title={t('bookings.bar.barred')} />
        )}
      </Card>
    </Section>
  );
}
