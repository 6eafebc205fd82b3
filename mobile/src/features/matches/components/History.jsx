import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCause } from '#rules/notices.js';
import { isOwnMatch } from '#rules/sides.js';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { formatWhen } from '../../../utils/time';
import { teamOf } from '../fixture';
import { nameOf } from '../squad';

const SHOWN_AT_FIRST = 4;
const LOOKS = {
  ready_marked: { icon: 'check-decagram', tone: 'success' },
  ready_taken_back: { icon: 'undo', tone: 'neutral' },
  ready_cleared: { icon: 'alert-outline', tone: 'warning' },
  moved: { icon: 'calendar-arrow-right', tone: 'info' },
  move_proposed: { icon: 'calendar-question', tone: 'info' },
  move_accepted: { icon: 'calendar-check', tone: 'success' },
  move_rejected: { icon: 'calendar-remove', tone: 'neutral' },
  move_cancelled: { icon: 'undo', tone: 'neutral' },
  reminded: { icon: 'bell-ring-outline', tone: 'info' },
};

/** Who marked ready, what cleared it, and who moved the match or sent reminders, latest first. */
export function History({ match, now }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const { history } = match;
  if (history.length === 0) return null;
  const showAll = {
    title: t('matches.history.showAll'),
    label: t('matches.history.showAllLabel'),
    onPress: () => setLimit(Infinity),
  };
  return (
    <Section title={t('matches.history.title')} action={history.length > limit && showAll}>
      <Card variant="rows">
        {history.slice(0, limit).map(({ type, teamId, cause, createdAt, ...person }, index) => {
          const name = nameOf(t, person);
          const when = formatWhen(createdAt, now);
          return (
            <Row
              key={index}
              {...LOOKS[type]}
              title={t(`matches.history.${type}`, {
                name,
                context: isOwnMatch(match) ? '' : 'agreed',
                cause: cause && describeCause(t, cause, name),
              })}
              subtitle={
                isOwnMatch(match)
                  ? when
                  : t('matches.pair', { first: teamOf(match, teamId).name, second: when })
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}
