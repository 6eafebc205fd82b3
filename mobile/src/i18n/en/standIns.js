export const standIns = {
  title: 'Stand-ins',
  stay: 'Invite to stay',
  label: 'Stand-in',
  badge: 'Standing in',
  mine: 'You are standing in for {{team}}, in this match only.',

  end: {
    title: 'Drop out of this match?',
    title_player: 'Let {{name}} go?',
    message:
      'The leaders will be told, and you will no longer see the match. To come back, you would have to offer again.',
    message_player:
      'They will be told, and will no longer see the match. To come back, they would have to offer again.',
    cost: '{{team}} will lose its ready, with {{left}} of {{minimum}}. {{message}}',
    confirm: 'Drop out',
    confirm_player: 'Let them go',
    cancel: 'Stay in',
    cancel_player: 'Keep them',
  },
};
