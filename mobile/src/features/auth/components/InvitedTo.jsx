import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { useInvitation } from '../useInvitation';

/** Tells someone who came by a team's link that signing in leads back to that team. */
export function InvitedTo() {
  const { t } = useTranslation();
  const username = useInvitation();
  if (!username) return null;
  return (
    <Callout
      tone="accent"
      icon="shield-account"
      title={t('joining.invitedTo', { username })}
      message={t('joining.invitedHint')}
    />
  );
}
