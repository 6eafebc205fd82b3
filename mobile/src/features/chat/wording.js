/** How the user knows a conversation: the `team` to picture, a `title`, and their own `side`. */
export function headingOf(t, { kind, teams, ledTeamIds }) {
  const [first, second] = teams;
  if (kind === 'team_leaders') return { team: first, title: first.name, side: t('chat.leaders') };
  if (ledTeamIds.length > 1) {
    const title = t('chat.both', { first: first.name, second: second.name });
    return { team: first, title, side: t('chat.leaders') };
  }
  const [own, other] = ledTeamIds.includes(first.id) ? teams : [second, first];
  return { team: other, title: other.name, side: t('chat.as', { name: own.name }) };
}

export const senderOf = (t, { senderName }) => senderName ?? t('terms.deletedUser');

export function previewOf(t, { lastMessage }, myId) {
  if (!lastMessage) return t('chat.noMessages');
  const sender = lastMessage.senderId === myId ? t('chat.you') : senderOf(t, lastMessage);
  return t('chat.preview', { sender, text: lastMessage.text ?? t('chat.erased') });
}
