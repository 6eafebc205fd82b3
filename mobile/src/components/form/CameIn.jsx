import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { useErrorRef } from '../RevealingScroll';

/**
 * Says that a `useWriteForm`'s record was saved elsewhere, and lets the user choose how to go on.
 * `message` says what it is now. It goes below the fields, so that none moves under the finger.
 * `seenTitle` names the only button there is when the news is of nothing that the user typed.
 */
export function CameIn({ form: { cameIn }, message, seenTitle }) {
  const { t } = useTranslation();
  const view = useErrorRef(Boolean(cameIn));
  if (!cameIn) return null;
  const choice = (name, onPress) => (
    <Button
      compact
      variant="secondary"
      title={(!cameIn.isContested && seenTitle) || t(`common.cameIn.${name}`)}
      onPress={onPress}
      style={styles.choice}
    />
  );
  return (
    <View ref={view} style={styles.news}>
      <Callout
        tone={cameIn.stopped ? 'error' : 'warning'}
        icon="update"
        title={t(cameIn.stopped ? 'common.cameIn.stopped' : 'common.cameIn.title')}
        message={message ?? t('common.cameIn.message')}
      />
      <View style={styles.choices}>
        {choice('takeLatest', cameIn.takeLatest)}
        {cameIn.isContested && choice('keepMine', cameIn.keepMine)}
      </View>
    </View>
  );
}

/** The hint for a field whose saved value came in, or null. `format` words a value that is not text. */
export function savedHint(t, { cameIn }, name, format = String) {
  if (!cameIn || !(name in cameIn.values)) return null;
  const value = cameIn.values[name] ?? '';
  return value === ''
    ? t('common.cameIn.cleared')
    : t('common.cameIn.saved', { value: format(value) });
}

const styles = StyleSheet.create({
  news: { gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1 },
});
