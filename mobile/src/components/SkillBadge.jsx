import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

export function SkillBadge({ skill }) {
  const { t } = useTranslation();
  return <Badge icon="signal-cellular-3" label={t(`terms.skill.${skill}`)} />;
}
