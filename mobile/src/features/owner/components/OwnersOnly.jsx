import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { EmptyState } from '../../../components/EmptyState';

/**
 * Shows its children to ground owners or, given `ownerId`, to that one user. Anyone else who
 * follows a link here reads the problem that `refusal` names.
 */
export function OwnersOnly({ ownerId, refusal = ownerId ? 'not_owner' : 'owners_only', children }) {
  const { t } = useTranslation();
  const me = useMe();
  if (ownerId ? me.id === ownerId : me.role === 'owner') return children;
  return (
    <EmptyState
      tone="neutral"
      icon="lock-outline"
      title={t('common.noAccess')}
      hint={t(`problems.${refusal}`)}
    />
  );
}
