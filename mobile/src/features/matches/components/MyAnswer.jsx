import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ANSWERS } from '#rules/ready.js';
import { Callout } from '../../../components/Callout';
import { ChipGroup } from '../../../components/Chip';
import { Failure } from '../../../components/Failure';
import { Field } from '../../../components/form/Field';
import { Segments } from '../../../components/Segments';
import { space } from '../../../theme/tokens';
import { ANSWER_LOOKS, teamOf } from '../fixture';
import { MyClashes } from './MyClashes';
import { NotSent } from './NotSent';

/**
 * Yes, Maybe or No. `mine` is from `useMyAnswer`, `clashes` are the user's yeses close by, and
 * `beside` is a node to go next to the three.
 */
export function MyAnswer({ match, mine, clashes, label, beside }) {
  const { t } = useTranslation();
  const { answer, sent, dropOut, locked, change } = mine;
  const { teamIds } = match.viewer;
  const earlier = !answer && match.myEarlierState;
  return (
    <>
      {teamIds.length > 1 && (
        <Field label={t('matches.answer.side')} error={mine.needsSide && t('problems.pick_team')}>
          <ChipGroup
            label={t('matches.answer.sideLabel')}
            options={teamIds.map((id) => ({ value: id, label: teamOf(match, id).name }))}
            value={mine.teamId}
            disabled={locked}
            onChange={mine.pickSide}
          />
        </Field>
      )}
      <View style={styles.line}>
        <View style={styles.choices}>
          <Segments
            label={label}
            options={ANSWERS.map((value) => ({
              value,
              label: t(`terms.answer.${value}`),
              icon: ANSWER_LOOKS[value].icon,
              color: ANSWER_LOOKS[value].tone,
            }))}
            value={answer?.state}
            disabled={locked}
            onChange={(state) => change({ state })}
          />
        </View>
        {beside}
      </View>
      {earlier && (
        <Callout
          icon="calendar-arrow-right"
          message={t('matches.answer.moved', { state: t(`terms.answer.${earlier}`) })}
          action={{
            title: t(`matches.answer.still.${earlier}`),
            write: true,
            onPress: () => change({ state: earlier }),
          }}
        />
      )}
      {sent.error && (
        <NotSent
          what={t(`terms.answer.${sent.tap.state}`)}
          error={sent.error}
          onRetry={() => change(sent.tap)}
        />
      )}
      <Failure error={dropOut.error} onRetry={dropOut.retry} />
      {answer?.state === 'yes' && <MyClashes matches={clashes} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  choices: { flex: 1 },
});
