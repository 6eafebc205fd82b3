import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { useConversationId } from '../queries';

/**
 * A leader's way into the conversation of one team or of two. With `ifOpened` it shows only if the
 * pair has one. When it cannot be looked up, as when offline, the button opens the list.
 * `round` makes it an `IconButton`, and `row` a `Row`.
 */
export function ChatButton({ teamIds, title, ifOpened = false, round, row, ...props }) {
  const navigation = useNavigation();
  const query = useConversationId(teamIds, { enabled: ifOpened });
  if (ifOpened && !query.data) return null;

  async function open() {
    const conversationId = query.data ?? (await query.refetch()).data;
    if (!navigation.isFocused()) return;
    if (conversationId) navigation.navigate('Conversation', { conversationId });
    else navigation.navigate('Conversations');
  }

  if (row) return <Row icon="forum-outline" title={title} onPress={open} {...props} />;
  if (round)
    return (
      <IconButton
        icon="forum-outline"
        label={title}
        busy={query.isLoading}
        onPress={open}
        {...props}
      />
    );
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
