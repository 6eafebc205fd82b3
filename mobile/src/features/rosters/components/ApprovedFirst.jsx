import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';

/** Without this, the request would vanish just as if Withdraw had worked. */
export function ApprovedFirst({ team }) {
  const { t } = useTranslation();
  return (
    <Callout
      tone="warning"
      title={t('joining.approvedFirst')}
      message={t('joining.approvedFirstHint', { team: team.name })}
    />
  );
}
