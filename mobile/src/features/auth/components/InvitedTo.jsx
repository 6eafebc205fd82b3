import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';

/** Tells someone who came by a team's link that signing in leads back to that team. */
export function InvitedTo({ username }) {
  const { t } = useTranslation();
  return (
    <Callout
      tone="accent"
      icon="shield-account"
      title={t('joining.invitedTo', { username })}
      message={t('joining.invitedHint')}
    />
  );
}
