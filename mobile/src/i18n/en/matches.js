export const matches = {
  title: 'Match',
  versus: 'vs',
  against: 'vs {{name}}',
  fixture: '{{first}} vs {{second}}',
  pair: '{{first}} · {{second}}',
  scoreline: '{{first}}–{{second}}',
  noLocation: 'Location to be agreed',
  phase: {
    scheduled: 'Scheduled',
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
    needed: 'Answer needed',
    yes: 'You said yes',
    maybe: 'You said maybe',
    no: 'You said no',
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
    marked: 'Marked ready',
  },

  squads: {
    title: 'Squads',
    you: '{{name}} (you)',
    empty: 'Nobody is in this squad.',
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
