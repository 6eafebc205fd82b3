import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import { Callout } from './Callout';

const LOOK = { tone: 'warning', icon: 'eye-off-outline' };

export function HiddenBadge() {
  const { t } = useTranslation();
  return <Badge {...LOOK} label={t('common.hidden.badge')} />;
}

/** Tells whoever runs a team, ground or tournament that the operator has hidden it. */
export function HiddenCallout({ kind }) {
  const { t } = useTranslation();
  return (
    <Callout {...LOOK} title={t('common.hidden.title')} message={t(`common.hidden.${kind}`)} />
  );
}
