import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';

const LOOKS = {
  upcoming: { icon: 'calendar-clock', tone: 'info' },
  ongoing: { icon: 'play-circle-outline', tone: 'success' },
  completed: { icon: 'flag-checkered', tone: 'neutral' },
  cancelled: { icon: 'cancel', tone: 'error' },
};

export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`tournaments.status.${status}`)} {...LOOKS[status]} />;
}
