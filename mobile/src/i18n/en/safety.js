export const safety = {
  moreFor: 'More options for {{name}}',
  messageFrom: 'Message from {{name}}',
  report: {
    title: {
      user: 'Report this person',
      team: 'Report this team',
      message: 'Report this message',
      ground: 'Report this ground',
      tournament: 'Report this tournament',
    },
    hint: 'Only the people who run this service see it.',
    reason: 'What is wrong?',
    example: 'Abuse, spam, a scam, a fake…',
    send: 'Send report',
    sent: 'Report sent',
    sentHint: 'It is with the people who run this service.',
  },
  block: {
    title: 'Block {{name}}',
    hint: 'Stops their challenges and requests, and hides their messages.',
    question: 'Block {{name}}?',
    effects:
      'They will not be able to challenge or ask to join a team that you lead, and their open challenges and requests end now. You will not see their messages.\n\nMatches and rosters stay as they are, but they will not stand in for your teams. You can unblock them in Settings.',
    confirm: 'Block',
    done: 'You have blocked {{name}}.',
  },
  unblock: {
    title: 'Unblock {{name}}',
    hint: 'They can reach your teams again, and their messages show.',
    action: 'Unblock',
  },
  blocked: {
    title: 'Blocked people',
    empty: 'Nobody is blocked',
    emptyHint: 'You can block someone from their profile, a message, a request or a challenge.',
  },
};
