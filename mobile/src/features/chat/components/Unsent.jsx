import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnected } from '../../../api/socket';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { Bubble } from './Bubble';

/** One of the user's messages that is on its way, or did not get through. */
export function Unsent({ entry, outbox, readOnly }) {
  const { t } = useTranslation();
  const connected = useConnected();
  if (!entry.failed) return <Bubble mine text={entry.text} status={t('chat.sending')} />;
  return (
    <View style={styles.failure}>
      <Bubble mine failed text={entry.text} status={t('chat.notSent')} />
      {entry.reason ? (
        <Text role="alert" variant="caption" color="secondary">
          {entry.reason}
        </Text>
      ) : null}
      <View style={styles.actions}>
        <Button
          compact
          variant="quiet"
          title={t('chat.discard')}
          onPress={() => outbox.discard(entry)}
        />
        {entry.mustReword ? (
          <Button
            compact
            variant="secondary"
            icon="pencil-outline"
            title={t('chat.edit')}
            onPress={() => outbox.edit(entry)}
          />
        ) : (
          <Button
            compact
            variant="secondary"
            icon="refresh"
            title={t('common.retry')}
            disabled={!connected || readOnly}
            onPress={() => outbox.retry(entry)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-end', gap: space.xs },
  actions: { flexDirection: 'row', gap: space.sm },
});
