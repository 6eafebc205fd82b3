import { useTranslation } from 'react-i18next';
import { Capsule } from '../../../components/Capsule';

/** Asks a leader for the first report. */
export function ReportCapsule({ onPress }) {
  const { t } = useTranslation();
  const action = { title: t('matches.score.enter'), write: true, onPress };
  return <Capsule title={t('matches.score.question')} action={action} />;
}
