import { useTranslation } from 'react-i18next';
import { isReady } from '#rules/ready.js';
import { Badge } from '../../../components/Badge';

export function ReadyBadge({ match, teamId }) {
  const { t } = useTranslation();
  return isReady(match, teamId) ? (
    <Badge tone="success" icon="check-decagram" label={t('matches.ready.yes')} />
  ) : (
    <Badge icon="timer-sand" label={t('matches.ready.no')} />
  );
}
