import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { reach } from '../../../services/reach';

/** A booker's phone number or e-mail address. A tap calls it or writes to it. */
export function ContactRow({ contact }) {
  const { t } = useTranslation();
  const [scheme, icon] = contact.includes('@')
    ? ['mailto', 'email-outline']
    : ['tel', 'phone-outline'];
  return (
    <Row
      icon={icon}
      title={contact}
      subtitle={t(`bookings.reach.${scheme}`)}
      onPress={() => reach(scheme, contact)}
    />
  );
}
