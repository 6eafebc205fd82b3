import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { problemText } from '../../../api/errors';
import { useOnline } from '../../../api/online';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { TextField } from '../../../components/form/TextField';
import { useCloseGuard, useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { RevealingScroll } from '../../../components/RevealingScroll';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { useAddNames } from '../queries';
import { useNameList } from '../useNameList';
import { NamePreview } from './NamePreview';

/** One field takes a single name or a whole list. Mount it to open it. */
export function AddNamesSheet({ team, onClose }) {
  const { t } = useTranslation();
  const online = useOnline();
  const list = useNameList(team);
  const add = useAddNames(team.id, onClose);
  const { count, noRoom, textProblem } = list;
  const isTyped = list.text.trim() !== '';
  const saving = { busy: add.isPending, failure: add.error };
  useDiscardGuard(isTyped, saving);
  const close = useCloseGuard(isTyped, onClose, saving);

  // Retry sends the list that failed, so it goes once the list is another.
  const changing = (change) => (value) => {
    if (add.isPending) return;
    add.reset();
    change(value);
  };

  return (
    <Sheet visible fill title={t('rosters.names.add')} onClose={close}>
      <RevealingScroll keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <TextField
          multiline
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          label={t('rosters.names.field')}
          placeholder={t('rosters.names.example')}
          hint={isTyped ? undefined : t('rosters.names.fieldHint')}
          error={textProblem && problemText(textProblem)}
          value={list.text}
          onChangeText={changing(list.setText)}
        />
        {list.rows.length > 0 ? (
          <NamePreview rows={list.rows} onToggle={changing((row) => row.toggle())} />
        ) : (
          <Callout
            tone="neutral"
            icon="account-outline"
            message={t(isTyped ? 'rosters.names.noneFound' : 'rosters.names.about')}
          />
        )}
      </RevealingScroll>
      <View style={styles.foot}>
        {noRoom && <Callout tone="warning" message={problemText(noRoom)} />}
        {add.error?.code === 'consequences_changed' ? (
          <Callout tone="warning" message={t('rosters.names.rosterChanged')} />
        ) : (
          <Failure error={add.error} onRetry={add.retry} />
        )}
        {!online && (
          <Text variant="caption" color="secondary" center>
            {t('common.offlineHint')}
          </Text>
        )}
        <Button
          write
          title={count > 0 ? t('rosters.names.addCount', { count }) : t('rosters.names.addNone')}
          disabled={!add.isPending && (count === 0 || Boolean(noRoom))}
          busy={add.isPending}
          onPress={() => add.mutate(list.input())}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingBottom: space.sm },
  foot: { gap: space.sm, paddingBottom: space.lg },
});
