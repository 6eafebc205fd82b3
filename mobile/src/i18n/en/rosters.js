export const rosters = {
  you: '{{name}} (you)',
  alone: 'Players join by entering @{{username}} on their Teams tab.',

  view: 'View {{name}}',
  manage: 'Manage {{name}}',
  member: 'Team member',
  roleIsNow_player: '{{name}} is now a player, so nothing was done.',
  roleIsNow_vice_captain: '{{name}} is now a vice-captain, so nothing was done.',
  roleIsNow: '{{name}} is now the captain, so nothing was done.',
  actions: {
    promote: {
      title: 'Make vice-captain',
      hint: 'Helps to run the team',
      question: 'Make {{name}} a vice-captain?',
      consequence:
        'They will be able to edit the team, manage its players, send and answer challenges, and mark it ready.',
      confirm: 'Promote',
    },
    demote: {
      title: 'Make player',
      hint: 'Stays on the roster, without a leader’s rights',
      question: 'Make {{name}} a player?',
      consequence:
        'They stay on the roster and their answers still count, but they can no longer edit the team, manage its players, handle challenges or mark it ready.',
      confirm: 'Demote',
    },
    stepDown: {
      title: 'Step down',
      hint: 'Stay on the roster as a player',
      question: 'Step down as vice-captain?',
      consequence:
        'You stay on the roster and your answers still count, but you can no longer run the team. Only a leader can promote you again.',
      confirm: 'Step down',
    },
    pass: {
      title: 'Make captain',
      hint: 'The two of you swap roles',
      question: 'Pass the captaincy to {{name}}?',
      consequence_player:
        'They become the captain and you become a player, so you can no longer run the team. Only they can pass it back.',
      consequence_vice_captain:
        'They become the captain and you become a vice-captain. Only they can pass it back.',
      confirm: 'Pass captaincy',
    },
    remove: {
      title: 'Remove from team',
      hint: 'Comes off the roster and upcoming matches',
      question: 'Remove {{name}}?',
      consequence:
        'They come off the roster and are told so. Their yes stops counting for upcoming matches, which can cost the team its Ready. They can ask to join again after {{hours}} hours.',
      confirm: 'Remove',
    },
  },

  leave: {
    title: 'Leave team',
    question: 'Leave {{team}}?',
    consequence:
      'Your yes stops counting for upcoming matches, which can cost the team its Ready. To come back, you will have to ask to join again.',
    confirm: 'Leave',
    stay: 'Stay',
  },
  archive: {
    question: 'Leave and archive {{team}}?',
    consequence:
      'You are its last member, so the team is archived for good. Its join requests, open challenges and upcoming matches are cancelled. Its results stay on record.',
    confirm: 'Archive team',
  },
  handOver: {
    title: 'Choose the next captain',
    hint: 'A team always has a captain. Pass it on first, and then you can leave.',
    choose: 'Make {{name}} captain',
  },

  refusal: { declined: 'Your request was declined', removed: 'You were removed from this team' },
  wantToJoin_one: '{{name}} wants to join',
  wantToJoin_other: '{{count}} players want to join',
  asked: 'Asked {{when}}',
  approve: 'Approve',
  approveName: 'Approve {{name}}',
  decline: 'Decline',
  declineName: 'Decline {{name}}',
  approveAll: 'Approve all',
  outcome: {
    approving: 'Approving {{name}}…',
    approved: '{{name}} is now on the roster',
    declining: 'Declining {{name}}…',
    declined: 'You declined {{name}}’s request',
    gone: 'Withdrawn, or declined by another leader',
  },
  waitingCount_one: '{{count}} player waiting',
  waitingCount_other: '{{count}} players waiting',
  placesTaken: '{{taken}} of {{max}} places taken',
  filledUp_one: 'The team filled up first, so {{count}} player is still waiting.',
  filledUp_other: 'The team filled up first, so {{count}} players are still waiting.',
  noRequests: 'No requests waiting',
};
