export const squad = {
  empty: 'Nobody is in this squad.',
  sort: 'Sort',
  sortLabel: 'Sort by answer',
  nth_ordinal_one: '{{count}}st',
  nth_ordinal_two: '{{count}}nd',
  nth_ordinal_few: '{{count}}rd',
  nth_ordinal_other: '{{count}}th',

  next: { title: 'Next match', label: 'Next match: {{when}}' },
  hidden: {
    title: 'You cannot see this match',
    hint: 'A team’s own match is only for its squad. If you play with them, ask for the team’s invitation link or username.',
    join: 'Join a team',
  },

  groups: {
    placed: 'Who is in',
    placed_past: 'Who was in',
    waiting: 'Waiting list',
    maybe: 'Maybe · {{number}}',
    none: 'No reply · {{number}}',
    no: 'No · {{number}}',
  },

  row: {
    you: '{{name}} (you)',
    note: '“{{note}}”',
    separator: ' · ',
    waiting: '{{nth}} in line',
    setBy: 'Set by {{name}}',
    setByMe: 'Set by you',
    byLink: 'By link · {{when}}',
    earlier: 'Had said {{state}}',
    silent: 'No answer',
    nameOnly: 'Not on the app',
    answerFor: 'Answer for {{name}}',
    answer: '{{state}} for {{name}}',
    retry: 'Not sent. Retry for {{name}}',
  },

  places: {
    free: 'Places left: {{free}}',
    full: 'Full at {{maxPlayers}}',
    waiting: 'Full at {{maxPlayers}} · {{waiting}} waiting',
  },

  fee: {
    each: '{{share}} each',
    eachSoFar: '{{share}} each so far',
    whenFilled: '{{soFar}} ({{share}} each with {{players}} players)',
    whole: '{{fee}} to share',
  },

  mine: {
    placed: 'You have a place',
    waiting: 'You are {{nth}} in line',
    missed: 'You were {{nth}} in line',
    owes: 'Your share is {{share}}',
    owesSoFar: 'Your share is {{share}} so far',
    paid: 'You have paid your share',
  },

  paid: {
    start: 'Tick who has paid',
    done: 'Back to answers',
    tally: '{{paid}} of {{number}} paid',
    yes: 'Paid',
    no: 'Owes {{share}}',
    label: '{{name}} has paid',
  },
};
