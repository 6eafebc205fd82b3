import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { formatTime } from '../../../utils/time';
import { titleOf } from '../fixture';

/** A warning for each of the `matches` close by that the user has said yes to. */
export function MyClashes({ matches }) {
  const { t } = useTranslation();
  return matches.map((match) => (
    <Callout
      key={match.id}
      tone="warning"
      icon="calendar-alert"
      message={t('matches.answer.clash', {
        match: titleOf(t, match),
        time: formatTime(match.startAt),
      })}
    />
  ));
}
