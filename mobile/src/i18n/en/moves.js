export const moves = {
  hint: 'Propose a new time or place',
  hintWaiting: 'Waiting for {{team}} to answer',
  send: 'Propose move',
  intro: 'Nothing changes until {{team}} accepts.',
  asksAgain: 'If they accept, both squads are asked again',

  title: '{{team}} asks to move this match to',
  stands: 'The match stays as below unless {{team}} accepts.',
  standsForMe: 'The match stays as below unless you accept.',
  steps: { accept: 'Accept', reject: 'Reject', counter: 'Counter', cancel: 'Withdraw proposal' },
  question: 'Move to {{startAt, dateTime}}?',
  cost: 'Ready is cleared, and both squads are asked to confirm their answers for the new time.',
  confirm: 'Move match',

  news: {
    proposal:
      '{{team}} has proposed {{startAt, dateTime}} · {{place}}. What you send replaces that.',
    match: 'The match now stands at {{startAt, dateTime}} · {{place}}.',
    seen: 'Carry on with mine',
  },

  home: {
    title: '{{team}} asks to move a match',
    time: 'To {{startAt, dateTime}}',
    place: 'A new place for {{startAt, dateTime}}',
  },
};
