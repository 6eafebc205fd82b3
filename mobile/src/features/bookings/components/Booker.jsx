import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ContactRow } from './ContactRow';

/** Who booked, for the squad or the owner. Only the owner gets a `contact`, while it is confirmed. */
export function Booker({ booker: { displayName, username, avatarUrl, contact } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('bookings.bookedBy')}>
      <Card variant="rows">
        <Row
          leading={<Avatar name={displayName} url={avatarUrl} size="sm" />}
          title={displayName ?? t('terms.deletedUser')}
          subtitle={username && t('common.username', { username })}
        />
        {contact ? <ContactRow contact={contact} /> : null}
      </Card>
    </Section>
  );
}
