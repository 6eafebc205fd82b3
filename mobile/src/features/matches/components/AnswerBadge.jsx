import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';

const LOOKS = {
  needed: { tone: 'accent', icon: 'hand-wave' },
  sending: { icon: 'cloud-upload-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  saved: { tone: 'success', icon: 'check' },
};

/** Whether the user's answer is missing, on its way, not sent or saved. */
export function AnswerBadge({ mine: { answer, sent } }) {
  const { t } = useTranslation();
  const status = answer || sent.error ? sent.status : 'needed';
  return (
    <View aria-live="polite">
      {LOOKS[status] && <Badge {...LOOKS[status]} label={t(`matches.tap.${status}`)} />}
    </View>
  );
}
