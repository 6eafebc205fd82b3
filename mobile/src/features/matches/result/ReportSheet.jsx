import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_LENGTH } from '#rules/limits.js';
import { reportsFor, saySame, whyNotReport } from '#rules/results.js';
import { resultSchema } from '#rules/schemas/matches.js';
import { problemText } from '../../../api/errors';
import { useMe } from '../../../api/me';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormText } from '../../../components/form/FormText';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { TeamLogo } from '../../../components/TeamLogo';
import { space, type } from '../../../theme/tokens';
import { teamOf } from '../fixture';
import { useReportResult } from '../queries';
import { resultText } from './resultText';

// The form keeps what was typed under both choices, and only the chosen one is checked and sent.
const formSchema = resultSchema.transform(({ teamId, played, homeScore, awayScore, reason }) =>
  played ? { teamId, played, homeScore, awayScore } : { teamId, played, reason },
);

/** Starts from the side's own report as it is on opening. What comes in later is said, never filled in. */
export function ReportSheet({ match, teamId, now, onClose }) {
  const { t } = useTranslation();
  const me = useMe();
  const [seen] = useState(() => reportsFor(match, teamId));
  const { ours } = seen;
  const form = useWriteForm({
    schema: formSchema,
    defaultValues: {
      teamId,
      played: ours?.played ?? true,
      homeScore: String(ours?.homeScore ?? ''),
      awayScore: String(ours?.awayScore ?? ''),
      reason: ours?.reason ?? '',
    },
    write: useReportResult(match.id),
    onSaved: onClose,
  });
  const played = useWatch({ control: form.control, name: 'played' });
  const problem = whyNotReport({ match, teamId, userId: me.id, now });
  const close = useCloseGuard(form.formState.isDirty && !problem, onClose, form);
  // The user's own report may be what made it final, while the reply is on its way or lost.
  const isBarred = Boolean(problem) && !form.busy && !form.failure;
  const news = match.reports.filter(
    (report) =>
      report.userId !== me.id && !saySame(report, report.teamId === teamId ? ours : seen.theirs),
  );

  return (
    <Sheet visible title={t(ours ? 'matches.score.change' : 'matches.score.enter')} onClose={close}>
      <FormChoice
        segments
        form={form}
        name="played"
        label={t('matches.score.outcome')}
        hint={t('matches.score.reportingFor', { name: teamOf(match, teamId).name })}
        options={[
          { value: true, label: t('matches.score.played') },
          { value: false, label: t('matches.phase.notPlayed') },
        ]}
      />
      {played ? (
        <>
          <ScoreField form={form} name="homeScore" team={match.homeTeam} autoFocus />
          <ScoreField form={form} name="awayScore" team={match.awayTeam} />
        </>
      ) : (
        <FormText
          form={form}
          name="reason"
          label={t('matches.score.reason')}
          placeholder={t('matches.score.reasonPlaceholder')}
          max={MAX_LENGTH.note}
          multiline
          autoFocus
        />
      )}
      {news.map((report) => (
        <Callout
          key={report.teamId}
          message={t('matches.score.cameIn', {
            name: report.displayName ?? t('terms.deletedUser'),
            team: teamOf(match, report.teamId).name,
            result: resultText(t, report),
          })}
        />
      ))}
      {isBarred && <Callout tone="warning" message={problemText(problem)} />}
      <Failure error={form.failure} onRetry={form.submit} />
      <Button
        write
        title={t(played ? 'matches.score.save' : 'matches.score.saveNotPlayed')}
        busy={form.busy}
        disabled={isBarred}
        onPress={form.submit}
      />
    </Sheet>
  );
}

function ScoreField({ team, ...field }) {
  return (
    <View style={styles.side}>
      <TeamLogo team={team} size="lg" style={styles.logo} />
      <FormText
        label={team.name}
        inputMode="numeric"
        selectTextOnFocus
        style={styles.field}
        inputStyle={styles.number}
        {...field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flexDirection: 'row', gap: space.md },
  logo: { marginTop: space.xl },
  field: { flex: 1 },
  number: { fontFamily: type.headline.fontFamily, fontSize: type.headline.fontSize },
});
