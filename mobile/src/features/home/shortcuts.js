import { isMyTurn } from '../challenges/turn';

/**
 * Home's shortcuts, in order. `title` is a text key, `count(home, now)` what awaits the user, and
 * `role` the only kind of user to be shown it. `forLeaders` hides it from those who lead no team.
 */
export const shortcuts = [
  { route: 'Search', title: 'search.title', icon: 'magnify' },
  {
    route: 'Challenges',
    title: 'challenges.title',
    icon: 'sword-cross',
    count: (home, now) => home.challenges.filter((open) => isMyTurn(open, now)).length,
  },
  { route: 'ChallengeComposer', title: 'challenges.new', icon: 'calendar-plus', forLeaders: true },
  {
    route: 'Conversations',
    title: 'chat.title',
    icon: 'forum-outline',
    count: (home) => home.unreadChatCount,
    forLeaders: true,
  },
  { route: 'MyBookings', title: 'bookings.title', icon: 'calendar-check-outline' },
  { route: 'OwnerConsole', title: 'owner.title', icon: 'store-cog-outline', role: 'owner' },
];
