import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../../components/Header';
import { KeyboardAvoider } from '../../../components/KeyboardScroll';
import { Page } from '../../../components/Page';
import { hasData, NoData } from '../../../components/QueryState';
import { sizes } from '../../../theme/tokens';
import { Thread } from '../components/Thread';
import { useConversation } from '../queries';
import { headingOf } from '../wording';

export function Conversation({ route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { conversationId } = route.params;
  const query = useConversation(conversationId);
  const heading = hasData(query) ? headingOf(t, query.data) : null;
  const header = <Header back overline={heading?.side} title={heading?.title ?? t('chat.title')} />;
  return (
    // The keyboard covers the home bar, which the composer already leaves room for.
    <KeyboardAvoider keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <Page scroll={false} header={header}>
        {heading ? (
          <Thread key={conversationId} conversation={query.data} />
        ) : (
          <View style={styles.gutter}>
            <NoData query={query} />
          </View>
        )}
      </Page>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gutter: { paddingHorizontal: sizes.gutter },
});
