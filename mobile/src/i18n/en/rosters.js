export const rosters = {
  joinByUsername: 'Join by username',
  usernameExample: 'team_username',
  join: 'Join',
  joinTeam: 'Join team',
  sent: 'Request sent',
  sentHint: 'The team’s leaders will decide.',
  alreadyMember: 'You are already a member of this team',
  openTeam: 'Open team',

  myRequests: 'Pending requests',
  pending: 'Waiting for approval',

  you: '{{name}} (you)',
  alone: 'Players join by entering @{{username}} on their Teams tab.',

  asked: 'Asked {{when}}',
  approve: 'Approve',
  approveName: 'Approve {{name}}',
  decline: 'Decline',
  declineName: 'Decline {{name}}',
  approved: '{{name}} is now on the roster',
  declined: 'You declined {{name}}’s request',
  noRequests: 'No requests waiting',
};
