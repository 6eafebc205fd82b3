import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { useMyAnswer } from '../useMyAnswer';
import { AnswerBadge } from './AnswerBadge';
import { MyAnswer } from './MyAnswer';
import { NoteSheet } from './NoteSheet';

/** The user's own answer and note, in Match Detail. */
export function CanYouPlay({ match }) {
  const { t } = useTranslation();
  const mine = useMyAnswer(match);
  const [writing, setWriting] = useState(false);
  const { answer, sent } = mine;
  const question = t('matches.answer.question');
  return (
    <Card highlighted={!answer}>
      <View style={styles.top}>
        <Text variant="heading" level={2}>
          {question}
        </Text>
        <AnswerBadge mine={mine} />
      </View>
      <MyAnswer match={match} mine={mine} clashes={match.clashes} label={question} />
      {answer && (
        <Tappable
          label={answer.note ? t('matches.note.edit', answer) : t('matches.note.add')}
          disabled={mine.locked}
          style={styles.note}
          onPress={() => setWriting(true)}
        >
          <Icon name="pencil-outline" size={sizes.icon.sm} color={colors.accent} />
          <Text color={answer.note ? 'text' : 'accent'} numberOfLines={2} style={styles.words}>
            {answer.note ?? t('matches.note.add')}
          </Text>
        </Tappable>
      )}
      {writing && answer && (
        <NoteSheet
          note={(sent.tap ?? answer).note}
          onSave={mine.change}
          onClose={() => setWriting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.sm },
  words: { flex: 1 },
});
