import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfig } from '../../../api/deployment';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';

/** The card that each step of sign-in sits on. */
export function Step({ title, intro, children }) {
  const { t } = useTranslation();
  const onConsole = useConfig().data?.signIn.console;
  return (
    <>
      <Card variant="form" style={styles.card}>
        <View style={styles.words}>
          <Text variant="title" level={2}>
            {title}
          </Text>
          <Text color="secondary">{intro}</Text>
        </View>
        {children}
      </Card>
      {onConsole && <Callout icon="console-line" message={t('auth.console')} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl },
  words: { gap: space.xs },
});
