import { useTranslation } from 'react-i18next';
import { asOf } from '#rules/matches.js';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { TeamLogo } from '../../../components/TeamLogo';
import { Text } from '../../../components/Text';
import { formatWhen } from '../../../utils/time';
import { Fact } from '../components/Facts';
import { teamOf } from '../fixture';
import { ReportActions } from './ReportActions';
import { resultText } from './resultText';

function standingOf({ resultState, reports, awaitedTeamId }) {
  if (resultState === 'agreed' && reports.length < 2) return 'final';
  return resultState === 'reported' && !awaitedTeamId ? 'own' : resultState;
}

/** What each side says, where that leaves the result, and what a leader can do about it. */
export function Reports({ match: stored, now, onReport }) {
  const { t } = useTranslation();
  const match = asOf(stored, now);
  const { reports, finalAt, awaitedTeamId, viewer } = match;
  if (reports.length === 0) return null;
  const team = awaitedTeamId && teamOf(match, awaitedTeamId).name;
  return (
    <Card highlighted={viewer.ledTeamIds.includes(awaitedTeamId)}>
      {reports.map((report) => (
        <Report key={report.teamId} report={report} team={teamOf(match, report.teamId)} now={now} />
      ))}
      <Text aria-live="polite" color="secondary">
        {t(`matches.score.standing.${standingOf(match)}`, { finalAt, team })}
      </Text>
      {viewer.ledTeamIds.map((id) => (
        <ReportActions key={id} match={match} teamId={id} now={now} onReport={() => onReport(id)} />
      ))}
    </Card>
  );
}

function Report({ report, team, now }) {
  const { t } = useTranslation();
  return (
    <>
      <Row
        leading={<TeamLogo team={team} size="sm" />}
        title={t('matches.score.reportOf', { name: team.name })}
        subtitle={t('matches.pair', {
          first: report.displayName ?? t('terms.deletedUser'),
          second: formatWhen(report.reportedAt, now),
        })}
        trailing={
          <Text variant={report.played ? 'heading' : 'label'}>{resultText(t, report)}</Text>
        }
      />
      {report.reason ? <Fact icon="message-text-outline" text={report.reason} /> : null}
    </>
  );
}
