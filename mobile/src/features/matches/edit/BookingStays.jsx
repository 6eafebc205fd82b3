import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';

/** Moving or cancelling a match leaves the team's booking, and its price, where they are. */
export function BookingStays({ match }) {
  const { t } = useTranslation();
  if (!match.bookedPrice) return null;
  return <Callout message={t('matchEdits.bookingStays', { ground: match.bookedGroundName })} />;
}
