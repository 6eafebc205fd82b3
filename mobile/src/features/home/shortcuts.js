import { isMyTurn } from '../challenges/turn';

/** Home's shortcuts, in order. `title` is a text key, and `count(home, now)` what awaits the user. */
export const shortcuts = [
  {
    route: 'Challenges',
    title: 'challenges.title',
    icon: 'sword-cross',
    count: (home, now) => home.challenges.filter((open) => isMyTurn(open, now)).length,
  },
  { route: 'ChallengeComposer', title: 'challenges.new', icon: 'calendar-plus' },
];
