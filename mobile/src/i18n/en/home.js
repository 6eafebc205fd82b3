export const home = {
  title: 'Home',
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  nextMatches: 'Next matches',
  laterMatches_one: 'Show 1 later match',
  laterMatches_other: 'Show {{count}} later matches',
  awaitingScore: 'Awaiting a score',
  pendingChallenges: 'Pending challenges',
  seeAll: 'See all',
  seeAllChallenges: 'See all challenges',
  noTeam: {
    title: 'Start with a team',
    hint: 'Create your own, or join one by its username. Its matches will show here.',
    action: 'Create or join a team',
  },
  noMatches: {
    title: 'No matches coming up',
    hint: 'A match is on as soon as a challenge is accepted.',
    playerHint: 'When your captain arranges one, you are asked here whether you can play.',
    action: 'Challenge a team',
  },
  noChallenges: {
    title: 'No pending challenges',
    hint: 'Those that your teams send or receive wait here.',
  },
};
