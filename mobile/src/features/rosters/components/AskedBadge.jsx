import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { useNow } from '../../../utils/clock';
import { formatRelative } from '../../../utils/time';

/** The age of a request. */
export function AskedBadge({ at }) {
  const { t } = useTranslation();
  const now = useNow();
  // The app's idea of the server's time can lag, and nobody asks in the future.
  const when = formatRelative(at < now ? at : now, now);
  return <Badge icon="history" label={t('rosters.asked', { when })} />;
}
