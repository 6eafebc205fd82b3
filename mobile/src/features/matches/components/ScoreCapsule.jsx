import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { resultSchema } from '#rules/schemas/matches.js';
import { Button } from '../../../components/Button';
import { Capsule } from '../../../components/Capsule';
import { Failure } from '../../../components/Failure';
import { FormText } from '../../../components/form/FormText';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { TeamLogo } from '../../../components/TeamLogo';
import { space, type } from '../../../theme/tokens';
import { useEnterScore } from '../queries';

/** A leader's way to enter the score, or to correct it. */
export function ScoreCapsule({ match }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const scored = match.homeScore !== null;
  const title = t(scored ? 'matches.score.correct' : 'matches.score.enter');
  const form = useWriteForm({
    schema: resultSchema,
    values: { homeScore: String(match.homeScore ?? ''), awayScore: String(match.awayScore ?? '') },
    write: useEnterScore(match.id),
    onSaved: () => setOpen(false),
  });
  return (
    <>
      <Capsule
        title={t(scored ? 'matches.score.wrong' : 'matches.score.question')}
        action={{
          title,
          variant: scored ? 'secondary' : 'primary',
          write: true,
          onPress: () => setOpen(true),
        }}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <ScoreField form={form} name="homeScore" team={match.homeTeam} autoFocus />
        <ScoreField form={form} name="awayScore" team={match.awayTeam} />
        <Failure error={form.failure} onRetry={form.submit} />
        <Button write title={t('matches.score.save')} busy={form.busy} onPress={form.submit} />
      </Sheet>
    </>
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
