/** Whether a look-up failed because of the name, and not because of the network or the server. */
export const namesNoTeam = (error) =>
  ['team_not_found', 'username_is_player'].includes(error?.code);
