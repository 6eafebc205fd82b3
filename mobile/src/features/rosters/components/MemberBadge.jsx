import { useTranslation } from 'react-i18next';
import { isName } from '#rules/names.js';
import { Badge } from '../../../components/Badge';
import { RoleBadge } from '../../teams/components/RoleBadge';

export function MemberBadge({ member }) {
  const { t } = useTranslation();
  if (!isName(member)) return <RoleBadge role={member.role} />;
  return <Badge icon="account-outline" label={t('rosters.names.badge')} />;
}
