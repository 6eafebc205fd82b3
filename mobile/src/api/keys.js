/**
 * Every feature's query keys, so that a write or a live event can refresh just what it changed.
 * Invalidating a key covers all that start with it: add filters as `[...keys.challenges, box]`.
 */
export const keys = {
  me: ['me'],
  usernameChecks: ['username-check'],
  deletion: ['deletion'],
  home: ['home'],
  teams: ['teams'],
  anyTeam: ['team'],
  team: (id) => ['team', id],
  upcoming: (teamId) => ['team', teamId, 'upcoming'],
  challenges: ['challenges'],
  anyMatch: ['match'],
  match: (id) => ['match', id],
  conversations: ['conversations'],
  conversationList: ['conversations', 'list'],
  conversation: (id) => ['conversations', 'one', id],
  anyConversationId: ['conversation-id'],
  conversationId: (...teamIds) => ['conversation-id', ...teamIds.filter(Boolean).sort()],
  anyMessages: ['messages'],
  messages: (conversationId) => ['messages', conversationId],
  notices: ['notices'],
  notificationPermission: ['notification-permission'],
  grounds: ['grounds'],
  ground: (id) => ['ground', id],
  bookings: ['bookings'],
  players: ['players'],
  player: (id) => ['player', id],
  search: ['search'],
  tournaments: ['tournaments'],
  tournament: (id) => ['tournament', id],
};
