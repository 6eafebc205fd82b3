import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { useConversationId } from '../queries';

/**
 * A leader's way into the conversation of one team or of two. With `ifOpened` it shows only if the
 * pair has one. When it cannot be looked up, as when offline, the button opens the list.
 */
export function ChatButton({ teamIds, title, ifOpened = false, ...props }) {
  const navigation = useNavigation();
  const query = useConversationId(teamIds, { enabled: ifOpened });
  if (ifOpened && !query.data) return null;

  async function open() {
    const conversationId = query.data ?? (await query.refetch()).data;
    if (!navigation.isFocused()) return;
    if (conversationId) navigation.navigate('Conversation', { conversationId });
    else navigation.navigate('Conversations');
  }

  return (
    <Button
      variant="secondary"
      icon="forum-outline"
      title={title}
      busy={query.isLoading}
      onPress={open}
      {...props}
    />
  );
}
