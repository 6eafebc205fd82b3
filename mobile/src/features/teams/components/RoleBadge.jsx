import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';

const LOOKS = {
  captain: { icon: 'crown', tone: 'accent' },
  vice_captain: { icon: 'star', tone: 'info' },
  player: { icon: 'account', tone: 'neutral' },
};

export function RoleBadge({ role }) {
  const { t } = useTranslation();
  return <Badge {...LOOKS[role]} label={t(`terms.teamRole.${role}`)} />;
}
