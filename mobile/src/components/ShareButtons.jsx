import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CAN_SHARE, copyText, shareText } from '../services/share';
import { space } from '../theme/tokens';
import { Button } from './Button';
import { Callout } from './Callout';

/**
 * Copies `message`, or offers it to the system's share sheet. `words` is the key of the text that
 * holds `copy`, `copied`, `notCopied`, `share` and `failed`. `variant` is that of the leading button.
 */
export function ShareButtons({ message, words, variant = 'primary' }) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(null);
  const report = (tone, key) => () => setOutcome({ tone, message: t(`${words}.${key}`) });
  const share = () => shareText(message).then(() => setOutcome(null), report('error', 'failed'));
  const copy = () =>
    copyText(message).then(report('success', 'copied'), report('error', 'notCopied'));
  return (
    <>
      {outcome && <Callout {...outcome} />}
      <View style={styles.buttons}>
        <Button
          variant={CAN_SHARE ? 'secondary' : variant}
          icon="content-copy"
          title={t(`${words}.copy`)}
          onPress={copy}
          style={styles.button}
        />
        {CAN_SHARE && (
          <Button
            variant={variant}
            icon="share-variant"
            title={t(`${words}.share`)}
            onPress={share}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
