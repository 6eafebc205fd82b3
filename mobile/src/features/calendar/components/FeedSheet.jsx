import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { QueryState } from '../../../components/QueryState';
import { ShareButtons } from '../../../components/ShareButtons';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { useFeedAddress, useResetFeed } from '../queries';
import { useOpenAddress } from '../useOpenAddress';

/** The user's private feed: subscribe to it, copy its address, or reset it. */
export function FeedSheet({ onClose }) {
  const { t } = useTranslation();
  const address = useFeedAddress();
  const reset = useResetFeed();
  const confirm = useConfirm();
  const { open, failure } = useOpenAddress();

  async function askToReset() {
    const agreed = await confirm({
      title: t('calendar.reset.title'),
      message: t('calendar.reset.message'),
      confirmTitle: t('calendar.reset.confirm'),
      danger: true,
    });
    if (agreed) reset.mutate();
  }

  return (
    <Sheet visible title={t('calendar.title')} onClose={onClose}>
      <Text color="secondary">{t('calendar.about')}</Text>
      <Callout tone="neutral" icon="clock-outline" message={t('calendar.delay')} />
      <QueryState query={address}>
        {({ url }) => (
          <>
            <Button
              icon="calendar-sync"
              title={t('calendar.subscribe')}
              onPress={() => open(url.replace(/^https?/, 'webcal'))}
            />
            {failure}
            <View style={styles.address}>
              <Text variant="strong">{t('calendar.address')}</Text>
              <Text selectable variant="caption">
                {url}
              </Text>
              <Text variant="caption" color="secondary">
                {t('calendar.howTo')} {t('calendar.reset.why')}
              </Text>
            </View>
            <ShareButtons key={url} message={url} words="calendar.link" variant="secondary" />
            {reset.isSuccess && <Callout tone="success" message={t('calendar.reset.done')} />}
            <Failure error={reset.error} onRetry={reset.retry} />
            <Button
              write
              variant="quiet"
              icon="lock-reset"
              title={t('calendar.reset.action')}
              busy={reset.isPending}
              onPress={askToReset}
            />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({ address: { gap: space.xs } });
