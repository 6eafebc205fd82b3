import { useTranslation } from 'react-i18next';
import { reportsFor, whyNotReport } from '#rules/results.js';
import { problemText } from '../../../api/errors';
import { useMe } from '../../../api/me';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { Text } from '../../../components/Text';
import { useDebounced } from '../../../utils/useDebounced';
import { teamOf } from '../fixture';
import { useReportResult } from '../queries';
import { resultText } from './resultText';

const TIME_TO_READ = 2000;

/** A leader of `teamId` takes the other side's report in one tap, or opens their own. */
export function ReportActions({ match, teamId, now, onReport }) {
  const { t } = useTranslation();
  const me = useMe();
  const { ours, theirs } = reportsFor(match, teamId);
  const problem = whyNotReport({ match, teamId, userId: me.id, now });
  if (problem?.code === 'reported_for_other_side')
    return <Callout message={problemText(problem)} />;
  if (problem) return null;
  return (
    <>
      {match.viewer.ledTeamIds.length > 1 && (
        <Text variant="label">
          {t('matches.score.reportingFor', { name: teamOf(match, teamId).name })}
        </Text>
      )}
      {theirs && (
        <Agree matchId={match.id} teamId={teamId} report={theirs} givesWay={Boolean(ours)} />
      )}
      <Button
        write
        compact
        variant="neutral"
        title={t(ours ? 'matches.score.change' : 'matches.score.differ')}
        onPress={onReport}
      />
    </>
  );
}

/** It sends the result on its face, so it cannot agree to one that the user never saw. */
function Agree({ matchId, teamId, report, givesWay }) {
  const { t } = useTranslation();
  const write = useReportResult(matchId);
  const { played, homeScore, awayScore } = report;
  const result = resultText(t, report);
  // Agreeing is final, so a report swapped under the finger must not take the tap.
  const hasJustChanged = useDebounced(result, TIME_TO_READ) !== result;
  // Their reason is their words, which go with their account, so it is not copied.
  const said = played ? { homeScore, awayScore } : { played, reason: t('matches.score.agreed') };
  return (
    <>
      <Button
        write
        compact
        variant={givesWay ? 'secondary' : 'primary'}
        icon="check"
        title={t(givesWay ? 'matches.score.accept' : 'matches.score.confirm', { result })}
        busy={write.isPending}
        disabled={hasJustChanged}
        onPress={() => write.mutate({ teamId, ...said })}
      />
      <Failure error={write.error} onRetry={write.retry} />
    </>
  );
}
