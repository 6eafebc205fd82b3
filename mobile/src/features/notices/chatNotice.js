export const topicOf = (conversationId) => `chat:${conversationId}`;

/** A message is announced like a notice, though it has no place in the inbox. */
export const noticeOf = (message, me) => ({
  id: message.id,
  type: 'message_received',
  conversationId: message.conversationId,
  topic: topicOf(message.conversationId),
  params: { actor: message.senderName, text: message.text },
  muted: message.senderId === me.id || me.muted.includes('chat'),
  readAt: message.createdAt,
});
