const look = (icon, tone) => ({ icon, tone });

const LOOKS = {
  join_requested: look('account-plus-outline', 'accent'),
  join_approved: look('account-check-outline', 'success'),
  join_declined: look('account-cancel-outline', 'neutral'),
  member_left: look('account-arrow-right-outline', 'neutral'),
  member_removed: look('account-remove-outline', 'error'),
  role_changed_captain: look('crown-outline', 'accent'),
  role_changed_vice_captain: look('star-outline', 'info'),
  role_changed_player: look('account-outline', 'neutral'),
  team_archived: look('archive-outline', 'neutral'),
  challenge_received: look('sword-cross', 'accent'),
  challenge_countered: look('swap-horizontal', 'accent'),
  challenge_rejected: look('close-circle-outline', 'neutral'),
  challenge_cancelled: look('cancel', 'neutral'),
  match_scheduled: look('calendar-check-outline', 'accent'),
  match_cancelled: look('calendar-remove-outline', 'error'),
  ready_cleared: look('alert-outline', 'error'),
  minimum_reached: look('account-group-outline', 'success'),
  yes_dropped: look('account-minus-outline', 'warning'),
  yes_restored: look('account-check-outline', 'success'),
  opponent_ready: look('check-decagram-outline', 'success'),
  opponent_not_ready: look('timer-sand', 'warning'),
  reminder: look('bell-ring-outline', 'accent'),
  still_short: look('account-alert-outline', 'warning'),
  not_ready_yet: look('clock-alert-outline', 'warning'),
  result_needed: look('scoreboard-outline', 'accent'),
  result_entered: look('scoreboard-outline', 'info'),
  result_corrected: look('pencil-outline', 'info'),
  booking_made: look('soccer-field', 'success'),
  booking_given_up: look('calendar-minus', 'neutral'),
  booking_cancelled: look('calendar-remove-outline', 'error'),
  tournament_entered: look('tournament', 'info'),
  tournament_won: look('trophy-outline', 'accent'),
};

/** `{icon, tone}` for a type of notice, even one that only a newer server knows. */
export const lookOf = (type) => LOOKS[type] ?? look('bell-outline', 'neutral');
