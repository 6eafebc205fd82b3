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
    correct: { title: 'Correct the name', hint: 'Their answers stay as they are' },
    removeName: {
      title: 'Remove from team',
      hint: 'Comes off the roster and upcoming matches',
      question: 'Remove {{name}}?',
      consequence:
        'Their yes stops counting for upcoming matches, which can cost the team its Ready. If they have signed up, approve their request instead, and their answers carry over.',
      confirm: 'Remove',
    },
  },

  names: {
    badge: 'No account',
    add: 'Add players by name',
    addHint: 'For those who will not sign up',
    field: 'Names',
    fieldHint: 'Type one on each line, or paste the list from your group chat.',
    example: '1. Hari Thapa\n2. Sita Rai',
    about:
      'They need no account. A leader answers for them, they count towards Ready, and only your team sees their names.',
    noneFound: 'No names here yet. Put one on each line, or commas between them.',
    ticked: '{{count}} of {{total}} ticked',
    doubt: {
      onRoster: 'Already on the roster',
      lookAlike: 'May be {{name}}, who is on the roster',
      repeated: 'In the list twice',
      aside: 'Does not look like a player',
      tooLong: 'Longer than {{max}} characters',
    },
    addNone: 'Add players',
    addCount_one: 'Add {{count}} player',
    addCount_other: 'Add {{count}} players',
    rosterChanged: 'The roster has just changed, so check the ticks and add again.',
    name: 'Name',
    save: 'Save name',
    hidden_one: '{{count}} more player',
    hidden_other: '{{count}} more players',
    hiddenHint: 'No account, so only the team sees who',
  },
  replace: {
    maybe: 'May be “{{name}}” on the roster',
    title: 'Already on the roster?',
    hint: 'If you added them by name, choose it, and they keep its answers and place.',
    likely: 'Looks like them',
    choose: 'Replace {{name}}',
    asNew: 'No, add as a new player',
    question: 'Replace “{{name}}” with {{person}}?',
    consequence:
      '{{person}} takes over the answers, places and payments of “{{name}}”, and can answer from now on. This cannot be undone.',
    confirm: 'Replace',
    question_inviting: 'Invite {{person}} in place of “{{name}}”?',
    consequence_inviting:
      'If {{person}} joins, they take over the answers, places and payments of “{{name}}”. Until then the name stays.',
    confirm_inviting: 'Invite',
    allQuestion_one: 'Add {{name}} as a new player?',
    allQuestion_other: 'Add {{count}} new players?',
    allConsequence:
      'If you have already added any of them by name, approve that person alone, or they will be on the roster twice.',
    allConsequence_held_one:
      'One request looks like a name on your roster, so it stays for you to approve alone. Do the same for anyone else you added by name, or they will be there twice.',
    allConsequence_held_other:
      '{{count}} requests look like names on your roster, so they stay for you to approve one by one. Do the same for anyone else you added by name, or they will be there twice.',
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
    consequence_names:
      'You are its last member with an account, so the team is archived for good and the names on its roster are erased. Its join requests, open challenges and upcoming matches are cancelled. Its results stay on record.',
    confirm: 'Archive team',
  },
  handOver: {
    title: 'Choose the next captain',
    hint: 'A team always has a captain. Pass it on first, and then you can leave.',
    choose: 'Make {{name}} captain',
  },

  links: {
    title: 'Reset match links',
    afterRemoval: '{{name}} is off the roster, but may still have the team’s links.',
    consequence:
      'Whoever has a link sees who plays, and can answer for players with no account. A reset ends every link, pinned and mailed ones too. The answers stay.',
    confirm: 'Reset links',
    keep: 'Keep the links',
    done: 'The old links no longer work. Share a match to send the team a new one.',
    close: 'Done',
  },
  undo: {
    until: 'Can be undone until {{at, dateTime}}',
    removed: { title: 'Recently removed', action: 'Bring back', label: 'Bring back {{name}}' },
    declined: {
      title: 'Recently declined',
      action: 'Reopen request',
      label: 'Reopen request from {{name}}',
    },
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
    approved_replacing: '{{name}} has taken the place of “{{replaced}}”',
    declining: 'Declining {{name}}…',
    declined: 'You declined {{name}}’s request',
    gone: 'Withdrawn, blocked, or declined by another leader',
  },
  waitingCount_one: '{{count}} player waiting',
  waitingCount_other: '{{count}} players waiting',
  placesTaken: '{{taken}} of {{max}} places taken',
  filledUp_one: 'The team filled up first, so {{count}} player is still waiting.',
  filledUp_other: 'The team filled up first, so {{count}} players are still waiting.',
  noRequests: 'No requests waiting',
};
