import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { clashes } from '#rules/ready.js';
import { WEEKS_AHEAD } from '#rules/series.js';
import { teamIdsOf } from '#rules/sides.js';
import { DAY, plus } from '#rules/time.js';
import { keys } from '../../../api/keys';
import { useRead } from '../../../api/read';
import { Callout } from '../../../components/Callout';
import { serverNow } from '../../../utils/clock';
import { formatWhen } from '../../../utils/time';
import { titleOf } from '../fixture';
import { useListedMatches } from '../queries';

/**
 * Warns a leader that their team has another match around `startAt`, or with `weekly` in one of the
 * weeks after it. `matchId` is a match being moved. `opens` adds a way to the other match, which a
 * sheet should leave out. It stops nothing, since a club may field two sides.
 */
export function ClashWarning({ teamId, startAt, matchId, weekly, opens }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Home's copy stands in at first, so that the warning is there before a quick tap.
  const listed = useListedMatches().filter((match) => teamIdsOf(match).includes(teamId));
  const matches = useRead(keys.upcoming(teamId), `/teams/${teamId}/upcoming`).data?.items ?? listed;
  if (!startAt) return null;

  const planned = Array.from({ length: weekly ? WEEKS_AHEAD : 1 }, (_, week) => ({
    id: matchId,
    startAt: plus(startAt, week * 7 * DAY),
  }));
  const other = matches.find(
    (match) => match.status === 'scheduled' && planned.some((each) => clashes(each, match)),
  );
  if (!other) return null;
  const open = () => navigation.push('MatchDetail', { matchId: other.id });
  return (
    <Callout
      tone="warning"
      title={t('newMatch.clash')}
      message={t('matches.pair', {
        first: titleOf(t, other),
        second: formatWhen(other.startAt, serverNow()),
      })}
      action={opens && { title: t('newMatch.seeClash'), onPress: open }}
    />
  );
}
