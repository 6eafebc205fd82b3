import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Row } from '../../../components/Row';

/** A booker's phone number or e-mail address. A tap calls it or writes to it. */
export function ContactRow({ contact }) {
  const { t } = useTranslation();
  const [scheme, icon] = contact.includes('@')
    ? ['mailto', 'email-outline']
    : ['tel', 'phone-outline'];
  const address = `${scheme}:${contact.replace(/[^\w@+.-]/gu, encodeURIComponent)}`;
  return (
    <Row
      icon={icon}
      title={contact}
      subtitle={t(`bookings.reach.${scheme}`)}
      // With no dialler or mail app, the contact is still there to read.
      onPress={() => Linking.openURL(address).catch(() => {})}
    />
  );
}
