import { createContext, useContext, useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../theme/tokens';
import { Tappable } from './Tappable';
import { TapShield } from './TapShield';
import { Text } from './Text';

const AskContext = createContext(null);
const QuestionContext = createContext(null);

/**
 * `await confirm({title, message?, confirmTitle, cancelTitle?, danger?})` is true or false. A
 * question goes away, as a no, with the component that asked it.
 */
export function useConfirm() {
  const setQuestion = useContext(AskContext);
  const latest = useRef(null);
  useEffect(() => () => latest.current?.answer(false), []);
  return (wording) =>
    new Promise((resolve) => {
      const question = {
        ...wording,
        answer(agreed) {
          setQuestion((shown) => (shown === question ? null : shown));
          resolve(agreed);
        },
      };
      latest.current = question;
      setQuestion(question);
    });
}

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const [outlets, setOutlets] = useState([]);
  return (
    <AskContext value={setQuestion}>
      <QuestionContext value={{ question, topOutlet: outlets.at(-1), setOutlets }}>
        <ConfirmOutlet />
        {children}
      </QuestionContext>
    </AskContext>
  );
}

/** iOS shows a modal over another only from inside it, so each open sheet holds an outlet. */
export function ConfirmOutlet() {
  const id = useId();
  const { question, topOutlet, setOutlets } = useContext(QuestionContext);
  useEffect(() => {
    setOutlets((outlets) => [...outlets, id]);
    return () => setOutlets((outlets) => outlets.filter((other) => other !== id));
  }, [id, setOutlets]);
  return question && topOutlet === id ? <Dialog {...question} /> : null;
}

function Dialog({ title, message, confirmTitle, cancelTitle, danger, answer }) {
  const { t } = useTranslation();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <Text variant="heading" level={2} center>
              {title}
            </Text>
            {message ? (
              <Text color="secondary" center>
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <View style={styles.choices}>
            <Tappable style={styles.choice} onPress={() => answer(false)}>
              <Text variant="strong" color="secondary" center>
                {cancelTitle ?? t('common.cancel')}
              </Text>
            </Tappable>
            <Tappable style={[styles.choice, styles.divided]} onPress={() => answer(true)}>
              <Text variant="strong" color={danger ? 'error' : 'accent'} center>
                {confirmTitle}
              </Text>
            </Tappable>
          </View>
        </View>
      </View>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialog,
    maxHeight: '90%',
    borderRadius: radii.form,
    borderWidth: sizes.hairline,
    borderColor: colors.line,
    backgroundColor: colors.sheet,
  },
  words: { gap: space.sm, padding: space.xxl },
  choices: { flexDirection: 'row', borderTopWidth: sizes.hairline, borderColor: colors.fieldLine },
  choice: { flex: 1, minHeight: sizes.button, justifyContent: 'center', padding: space.sm },
  divided: { borderLeftWidth: sizes.hairline, borderColor: colors.fieldLine },
});
