/** How many members must say yes before a team can be marked ready. */
export const MINIMUM_PLAYERS = {
  football: 7,
  cricket: 8,
  futsal: 5,
  badminton: 1,
  volleyball: 6,
  esports: 1,
};

export const SPORTS = Object.keys(MINIMUM_PLAYERS);
export const SKILLS = ['beginner', 'intermediate', 'advanced'];
