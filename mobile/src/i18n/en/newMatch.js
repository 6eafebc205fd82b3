export const newMatch = {
  title: 'New match',
  leadersOnly: 'Leaders schedule matches',
  leadersOnlyHint:
    'Ask your captain or a vice-captain to schedule it, or create a team of your own.',
  noTeamHint: 'A match belongs to a team. Create your own, or join one by its username.',
  createTeam: 'Create team',

  team: 'Your team',
  against: 'Who are you playing?',
  kinds: {
    ourselves: 'Ourselves',
    named: 'Type a name',
    onApp: 'A team on the app',
    wanted: 'Find one',
  },
  wantedHint: 'Schedule it, then post it for nearby teams to offer to play you.',
  opponent: 'Opponent',
  opponentName: 'Opponent’s name',
  opponentPlaceholder: 'Any team or group',
  opponentHint: 'They need no account. Only your squad sees this match.',
  challengeHint:
    'They get a challenge, and the match is on once they accept. Set its places and fee then.',

  when: 'Date and time',
  whenHint: '{{city}} time',
  likeLast: 'The same weekday and hour as your last match',
  lookingUp: 'Finding your last match…',
  noTime: 'Choose a time',
  clash: 'Your team already has a match then',
  seeClash: 'See that match',

  booking: {
    held: 'This is the time and ground of your booking.',
    left: 'This is no longer the time and ground of your booking, which stays as it is.',
    cancelled: 'That booking was cancelled, so the ground is not held for you.',
  },

  weekly: {
    title: 'Every week',
    off: 'Set it up once, and it repeats',
    rhythm: 'Every {{weekday}} at {{time}}',
    on: 'The next {{weeks}} weeks are always scheduled, and the squad is asked a week before each. You can change or cancel any week, or stop them all.',
    oneBooked: 'The ground is booked for the first week only.',
  },

  schedule: 'Schedule',
  toComposer: 'Continue',
  theMatch: 'the match',
};
