export const terms = {
  appName: 'Sports Team Booking',
  deletedUser: 'A former player',
  unnamedPlayer: 'A player',
  hidden: { team: 'Hidden team', ground: 'Hidden ground' },
  sport: {
    football: 'Football',
    cricket: 'Cricket',
    futsal: 'Futsal',
    badminton: 'Badminton',
    volleyball: 'Volleyball',
    esports: 'eSports',
  },
  skill: { beginner: 'Beginner', intermediate: 'Intermediate', advanced: 'Advanced' },
  userRole: { player: 'Player', owner: 'Ground owner' },
  teamRole: { captain: 'Captain', vice_captain: 'Vice-captain', player: 'Player' },
  rating: { easy: 'Easy', normal: 'Normal', hard: 'Hard' },
  answer: { yes: 'Yes', maybe: 'Maybe', no: 'No', none: 'No reply' },
};
