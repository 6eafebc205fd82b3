export const matches = {
  title: 'Match',
  versus: 'vs',
  against: 'vs {{name}}',
  fixture: '{{first}} vs {{second}}',
  pair: '{{first}} · {{second}}',
  scoreline: '{{first}}–{{second}}',
  noLocation: 'Location to be agreed',
  noPlace: 'No location set',
  ourselves: 'Among ourselves',
  weekly: '{{sport}} · Weekly',
  playAgain: 'Play again',
  phase: {
    scheduled: 'Scheduled',
    playing: 'In play',
    awaitingScore: 'Awaiting score',
    completed: 'Full time',
    cancelled: 'Cancelled',
  },
  outcome: { won: 'Won', drawn: 'Drew', lost: 'Lost' },
  outcomeLetter: { won: 'W', drawn: 'D', lost: 'L' },
  outsider: 'Only members of the two teams see who is playing.',

  answer: {
    question: 'Can you play?',
    side: 'You are in both teams. Which one are you answering for?',
    sideLabel: 'Your side',
    questionFor: 'Can you play against {{opponent}}, {{when}}?',
    questionOn: 'Can you play, {{when}}?',
    setBy: '{{name}} answered for you. You can change it.',
    moved: 'The time has changed. You had said {{state}}.',
    still: { yes: 'Still yes', maybe: 'Still maybe', no: 'Still no' },
    clash: 'You also said yes to {{match}} at {{time}}. Can you make both?',
  },

  tap: {
    needed: 'Answer needed',
    sending: 'Sending…',
    saved: 'Saved',
    failed: 'Not sent',
    failedWhat: 'Not sent: {{what}}',
  },

  note: {
    add: 'Add a note',
    edit: 'Edit your note: {{note}}',
    title: 'A note for your team',
    label: 'Note',
    placeholder: 'Ten minutes late, bringing the bibs…',
    hint: 'The other team does not see it.',
    save: 'Save note',
  },

  cost: {
    title: '{{team}} will lose its ready',
    message: 'Without your yes it has {{left}} of {{minimum}}. Its leaders will be told.',
    message_player: 'Without {{name}} it has {{left}} of {{minimum}}.',
    confirm: 'Change anyway',
    cancel: 'Keep my yes',
    cancel_player: 'Keep their yes',
  },

  verdict: { ready: 'Marked ready', enough: 'The team can play', short: 'Can’t play yet' },

  cleared: { title: 'Ready was cleared' },

  next: {
    remind: 'Remind {{undecidedCount}} undecided',
    reminded: 'Reminded',
    again: 'Sent: {{when}}. You can remind again at {{time}}.',
    last: 'Sent: {{when}}. That was the last one before kick-off.',
    invite: 'Invite players',
    tooFew: 'With a roster of {{number}}, the team needs more players.',
    tooManyOut: 'Too many have said no, so the team needs more players.',
  },

  share: {
    action: 'Share',
    title: 'Share with the team',
    when: '{{startAt, dateTime}} · {{place}}',
    whenOnly: '{{startAt, dateTime}}',
    ready: '{{team}} is ready: {{tally}}',
    enough: '{{team}} can play: {{tally}}',
    short: '{{team}} needs more players: {{tally}}',
    groups: { placed: 'In', waiting: 'Waiting', maybe: 'Maybe', none: 'No reply', no: 'No' },
    group: '{{title}} ({{number}}): {{names}}',
    list: '{{title}} ({{number}}):',
    line: '{{position}}. {{name}}',
    link: 'Answer here: {{link}}',
    copy: 'Copy text',
    share: 'Share…',
    copied: 'Copied. Paste it into your group chat.',
    failed: 'Could not open sharing. Copy the text instead.',
    notCopied: 'Could not copy. Select the text above instead.',
  },

  // It may be shown after a change that the phone has not heard of.
  localReminder: 'This match was set for {{startAt, dateTime}}. Open the app for the latest.',

  history: {
    title: 'History',
    ready_marked: '{{name}} marked ready',
    ready_taken_back: '{{name}} took ready back',
    ready_cleared: 'Ready cleared: {{cause}}',
    reminded: '{{name}} sent a reminder',
    moved: '{{name}} changed the time',
    showAll: 'Show all',
    showAllLabel: 'Show all history',
  },

  meter: {
    count: '{{yesCount}} of {{minimum}} available',
    over: '{{yesCount}} available',
    short: '{{missing}} more needed',
    enough: 'Enough to play',
  },

  ready: {
    yes: 'Ready',
    no: 'Not ready',
    mark: 'Ready',
    takeBack: 'Take back',
    takeBackLabel: 'Take back ready',
    opponentYes: 'Opponent is ready',
    opponentNo: 'Opponent not ready',
  },

  score: {
    enter: 'Enter score',
    correct: 'Correct score',
    question: 'How did it end?',
    save: 'Save score',
    wrong: 'Wrong score?',
    enteredBy: 'Score entered by {{name}}',
    correctedBy: 'Score corrected by {{name}}',
  },
};
