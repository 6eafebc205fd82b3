import { isMyTurn } from '../challenges/turn';

/**
 * Home's shortcuts, in order. Five fit in their row at 320 wide. `title` is a text key, `short` one
 * for a word of it to show instead, `count(home, now)` what awaits the user, and `role` the only
 * kind of user to be shown it. `forLeaders` hides it from those who lead no team.
 */
export const shortcuts = [
  { route: 'Search', title: 'search.title', icon: 'magnify' },
  {
    route: 'Challenges',
    title: 'challenges.title',
    icon: 'sword-cross',
    count: (home, now) => home.challenges.filter((open) => isMyTurn(open, now)).length,
  },
  {
    route: 'Conversations',
    title: 'chat.title',
    icon: 'forum-outline',
    count: (home) => home.unreadChatCount,
    forLeaders: true,
  },
  {
    route: 'MyBookings',
    title: 'bookings.title',
    short: 'home.short.bookings',
    icon: 'calendar-check-outline',
  },
  {
    route: 'OwnerConsole',
    title: 'owner.title',
    short: 'home.short.console',
    icon: 'store-cog-outline',
    role: 'owner',
  },
];
