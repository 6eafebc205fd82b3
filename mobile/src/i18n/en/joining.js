export const joining = {
  byUsername: 'Join by username',
  example: 'username or link',
  join: 'Join',
  nearMisses: 'Did you mean',
  missHint: 'Check the spelling, or ask the captain for the team’s link.',
  tryAnother: 'Try another username',

  invitedTo: 'You’re joining @{{username}}',
  invitedHint: 'Sign in or sign up, and we’ll take you to the team.',

  title: 'Join team',
  note: 'Note to the captain',
  noteExample: 'Who you are, or where you play',
  asPlayer: 'Join as a player',
  needsApproval: 'A leader approves it',
  ask: 'Ask to join',

  sent: 'Request sent',
  alreadyAsked: 'You have already asked to join',
  pending: 'Waiting for approval',
  waitingHint: 'We’ll tell you as soon as a leader decides.',
  myRequests: 'Pending requests',
  withdraw: 'Withdraw',
  withdrawRequest: 'Withdraw request',
  withdrawFrom: 'Withdraw request to {{team}}',

  declined: 'Your request was declined',
  approved: 'You’re in!',
  approvedHint: 'You are now on the roster of {{team}}.',
  approvedFirst: 'Not withdrawn',
  approvedFirstHint:
    'A leader had just approved your request, so you are in {{team}}. You can leave it from its roster.',
  alreadyMember: 'You are already a member of this team',
  openTeam: 'Open team',
  canYouPlay: 'Can you play?',
  unanswered_one: 'A match needs your answer',
  unanswered_other: '{{count}} matches need your answer',
};
