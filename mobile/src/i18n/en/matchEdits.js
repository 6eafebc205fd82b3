export const matchEdits = {
  title: 'For leaders',
  save: 'Save',

  fields: {
    places: 'Places',
    placesHint: 'At least {{minimum}}. Later yeses wait for a place, in order.',
    fee: 'Fee ({{currency}})',
    feePlaceholder: 'The whole cost',
    feeHint: 'Shared by those who have a place.',
    feeShare: '{{share}} each, when every place is taken.',
    message: 'Message to the squad',
    messagePlaceholder: 'Bring a white shirt and a dark one…',
  },

  scope: {
    label: 'Which weeks?',
    this: 'This one',
    following: 'This and following',
    thisHint: 'Only {{startAt, date}}. The other weeks stay as they are.',
    changeHint: 'Every week from {{startAt, date}} on gets this change.',
    copyHint: 'Every later week gets the same as this one.',
  },

  places: {
    action: 'Limit places',
    title: 'How many can play?',
    none: 'No limit',
    some: 'The first {{maxPlayers}} to say yes',
    losing_one: 'This player would go to the waiting list',
    losing_other: 'These {{count}} would go to the waiting list',
    gaining_one: 'This player would get a place',
    gaining_other: 'These {{count}} would get a place',
  },

  fee: {
    action: 'Split the fee',
    title: 'What does it cost?',
    none: 'Show each player their share',
    some: '{{fee}} in all',
    fromBooking: 'This is the booking’s price.',
    share_one: '{{share}} for the one player with a place.',
    share_other: '{{share}} each, for the {{count}} with a place.',
  },

  message: {
    action: 'Message',
    title: 'What should they know?',
    none: 'Tell the squad what to bring',
    some: 'Change or remove what you told the squad',
    hint: 'Only your squad sees it, on this match.',
  },

  opponent: {
    action: 'Playing against',
    title: 'Who are you playing?',
    label: 'Name of the other side',
    none: 'Ourselves',
    hint: 'Leave it empty to play among yourselves. The answers stay.',
  },

  move: {
    action: 'Move match',
    hint: 'Change the time or place',
    when: 'When',
    timeHint: 'A new time asks everyone again and clears ready. A new place does not.',
    asksAgain: 'Everyone is asked again',
    clearsAnswers: 'No answer counts until it is confirmed for the new time.',
    clearsReady: 'Ready is cleared, and no answer counts until it is confirmed for the new time.',
    copyHint:
      'Every later week gets this weekday, time and place. A new time asks everyone again and clears ready.',
  },

  cancel: {
    action: 'Cancel match',
    hint: 'Both squads are told why',
    hint_own: 'The squad is told why',
    title: 'Cancel this match?',
    reason: 'Reason',
    placeholder: 'The pitch is flooded…',
    warning: 'Both squads will see this. A cancelled match cannot be brought back.',
    warning_own: 'The squad will see this. A cancelled match cannot be brought back.',
    onward: 'Cancel this and following',
    onwardHint: 'Every week from {{startAt, date}} on is cancelled, and no more are made.',
    onwardHint_agreed:
      'The weekly match ends from {{startAt, date}} on. A week agreed with an opponent stays, until you cancel it too.',
  },
};
