import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../theme/tokens';
import { useLayers } from './layers/LayerHost';
import { Tappable } from './Tappable';
import { Text } from './Text';

let questionsAsked = 0;

/**
 * `await confirm({title, message?, confirmTitle, cancelTitle?, danger?, signal?})` is true or false.
 * A question goes away, as a no, with the component that asked it or when its `signal` aborts.
 */
export function useConfirm() {
  const { show, hide } = useLayers();
  const answerLatest = useRef(null);
  useEffect(() => () => answerLatest.current?.(false), []);
  return ({ signal, ...wording }) =>
    new Promise((resolve) => {
      const id = `question ${++questionsAsked}`;
      function answer(agreed) {
        hide(id);
        resolve(agreed);
      }
      answerLatest.current?.(false);
      answerLatest.current = answer;
      signal?.addEventListener('abort', () => answer(false));
      const children = <Dialog {...wording} answer={answer} />;
      show({ id, label: wording.title, onClose: () => answer(false), children });
    });
}

function Dialog({ title, message, confirmTitle, cancelTitle, danger, answer }) {
  const { t } = useTranslation();
  return (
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
