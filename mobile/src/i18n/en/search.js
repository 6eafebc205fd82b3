export const search = {
  title: 'Search',
  label: 'Search teams, grounds and matches',
  example: 'Team, ground or match',
  kind: { all: 'All', teams: 'Teams', grounds: 'Grounds', matches: 'Matches' },
  more: 'More',
  moreOf: { teams: 'More teams', grounds: 'More grounds', matches: 'More matches' },
  start: 'Find a team, ground or match',
  startHint: 'Type the start of a name, or choose a filter.',
  none: {
    all: 'Nothing found',
    teams: 'No teams found',
    grounds: 'No grounds found',
    matches: 'No matches found',
  },
  noneHint: 'Check the spelling, or type only the start of a word.',
  clearFilters: 'Clear filters',
};
