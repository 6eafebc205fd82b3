import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Notifier } from '../../../services/notifier';
import { useNotificationPermission, useTurnOnNotifications } from '../permission';

/** Offers the system's notifications while they are off. */
export function AlertsOffer() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const { refused, turnOn } = useTurnOnNotifications();
  if (permission !== 'off') return null;
  if (!refused) {
    return (
      <Callout
        tone="neutral"
        icon="bell-ring-outline"
        message={t('inbox.offer.message')}
        action={{ title: t('inbox.offer.turnOn'), onPress: turnOn }}
      />
    );
  }
  const { openSettings } = Notifier;
  return (
    <Callout
      tone="neutral"
      icon="bell-off-outline"
      title={t('inbox.offer.blocked')}
      message={t(openSettings ? 'inbox.offer.blockedOnPhone' : 'inbox.offer.blockedInBrowser')}
      action={openSettings && { title: t('inbox.offer.openSettings'), onPress: openSettings }}
    />
  );
}
