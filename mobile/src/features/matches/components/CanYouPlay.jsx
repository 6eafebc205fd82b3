import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../../components/Callout';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { teamOf } from '../fixture';
import { useMyAnswer } from '../useMyAnswer';
import { AnswerBadge } from './AnswerBadge';
import { MyAnswer } from './MyAnswer';
import { MyPlace } from './MyPlace';
import { NoteSheet } from './NoteSheet';

/** The user's own answer and note, in Match Detail. */
export function CanYouPlay({ match }) {
  const { t } = useTranslation();
  const mine = useMyAnswer(match);
  const [writing, setWriting] = useState(false);
  const { answer, sent } = mine;
  const { standInFor } = match.viewer;
  const question = t('matches.answer.question');
  // There from the start, so that the first answer does not move the three under the finger.
  const noteButton = (
    <IconButton
      write
      disabled={!answer}
      icon={answer?.note ? 'message-text' : 'message-plus-outline'}
      label={answer?.note ? t('matches.note.edit', answer) : t('matches.note.add')}
      onPress={() => setWriting(true)}
    />
  );
  return (
    <View style={styles.answer}>
      <View style={styles.top}>
        <Text variant="heading" level={2}>
          {question}
        </Text>
        <AnswerBadge mine={mine} />
      </View>
      <MyAnswer
        match={match}
        mine={mine}
        clashes={match.clashes}
        label={question}
        beside={noteButton}
      />
      <MyPlace match={match} />
      {answer?.setBy ? (
        <Text variant="caption" color="secondary">
          {t('matches.answer.setBy', { name: answer.setByName ?? t('terms.deletedUser') })}
        </Text>
      ) : null}
      {standInFor ? (
        <Callout
          icon="account-switch-outline"
          message={t('standIns.mine', { team: teamOf(match, standInFor).name })}
          action={{
            title: t('standIns.end.confirm'),
            write: true,
            busy: mine.dropOut.isPending,
            onPress: () => mine.change({ teamId: standInFor, state: 'no' }),
          }}
        />
      ) : null}
      {writing && answer && (
        <NoteSheet
          note={(sent.tap ?? answer).note}
          onSave={mine.change}
          onClose={() => setWriting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
