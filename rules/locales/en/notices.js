/** One sentence for each type of notice. The names are looked up when the notice is read. */
export const notices = {
  join_requested: '{{actor}} asked to join {{team}}',
  join_approved: 'You are in! Welcome to {{team}}',
  join_declined: '{{team}} declined your request to join',
  invitation_received: '{{actor}} invited you to join {{team}}',
  invitation_accepted: '{{actor}} accepted the invitation and joined {{team}}',
  invitation_declined: '{{actor}} declined your invitation to {{team}}',
  member_left: '{{actor}} left {{team}}',
  member_removed: 'You were removed from {{team}}',
  teammate_removed: '{{actor}} removed {{player}} from {{team}}',
  member_restored: '{{actor}} brought you back into {{team}}',
  request_restored: '{{team}} reopened your request to join',
  role_changed_captain: 'You are now the captain of {{team}}',
  role_changed_vice_captain: 'You are now a vice-captain of {{team}}',
  role_changed_player: 'You are now a player in {{team}}',
  team_archived: '{{team}} has closed, so your request to join has ended',
  challenge_received: '{{opponent}} challenged {{team}} for {{startAt, dateTime}}',
  challenge_countered: '{{opponent}} proposed new terms to {{team}} for {{startAt, dateTime}}',
  challenge_rejected: '{{opponent}} rejected the challenge from {{team}}',
  counter_rejected: '{{opponent}} rejected the new terms from {{team}}',
  counter_withdrawn:
    '{{opponent}} withdrew their new terms, which ends the challenge from {{team}}',
  challenge_cancelled: '{{opponent}} cancelled their challenge with {{team}}',
  match_scheduled: 'Can you play? {{team}} vs {{opponent}}, {{startAt, dateTime}}',
  match_cancelled: '{{team}} vs {{opponent}} on {{startAt, dateTime}} is cancelled',
  ready_cleared:
    '{{team}} is no longer ready to play {{opponent}}: {{cause}}. Now {{yesCount}} of {{minimum}}.',
  minimum_reached:
    '{{team}} has the {{minimum}} it needs to play {{opponent}}. You can mark it ready.',
  yes_dropped:
    '{{cause}}. {{team}} has {{yesCount}} to play {{opponent}}, and the minimum is {{minimum}}.',
  yes_restored:
    '{{player}} can play again. {{team}} has {{yesCount}} to play {{opponent}}, and the minimum is {{minimum}}.',
  opponent_ready: '{{opponent}} is ready to play {{team}}',
  opponent_not_ready: '{{opponent}} is no longer ready to play {{team}}',
  reminder: '{{team}} needs your answer. Can you play {{opponent}} on {{startAt, dateTime}}?',
  still_short:
    '{{team}} is still short, with {{yesCount}} of {{minimum}} to play {{opponent}} on {{startAt, dateTime}}',
  not_ready_yet:
    '{{team}} has enough players for {{opponent}} on {{startAt, dateTime}}, but is not marked ready',
  result_needed: 'How did it go? Enter the score of {{team}} vs {{opponent}}',
  result_entered: 'The score is in for {{team}} vs {{opponent}}',
  result_corrected: '{{actor}} corrected the score of {{team}} vs {{opponent}}',
  result_entered_stated: 'The result is in for {{team}} vs {{opponent}}: {{result}}',
  result_corrected_stated: '{{actor}} changed the result of {{team}} vs {{opponent}}: {{result}}',
  result_to_confirm: '{{actor}} reported {{team}} vs {{opponent}} as {{result}}. Is that right?',
  result_agreed: 'Both teams agree on {{team}} vs {{opponent}}: {{result}}',
  result_disputed: '{{team}} vs {{opponent}} is disputed: {{actor}} reported it as {{result}}',
  match_moved: '{{team}} vs {{opponent}} has moved. It is on {{startAt, dateTime}}.',
  match_moved_place: 'The match of {{team}} on {{startAt, dateTime}} has moved to a new place',
  move_proposed:
    '{{opponent}} asks to move the match with {{team}} to {{startAt, dateTime}}. It stays on {{wasAt, dateTime}} unless you accept.',
  move_proposed_place:
    '{{opponent}} asks to move the match with {{team}} on {{startAt, dateTime}} to a new place',
  move_rejected:
    '{{opponent}} rejected the move. The match with {{team}} stays as it is, on {{startAt, dateTime}}.',
  move_cancelled:
    '{{opponent}} withdrew their move. The match with {{team}} stays as it is, on {{startAt, dateTime}}.',
  answer_set:
    '{{actor}} answered {{state}} for you: {{team}}, {{startAt, dateTime}}. You can change it.',
  place_won: 'You have a place! You are playing for {{team}} on {{startAt, dateTime}}',
  stand_in_seated: 'You’re in! You are standing in for {{team}} on {{startAt, dateTime}}',
  stand_in_released: '{{team}} no longer needs you to stand in on {{startAt, dateTime}}',
  place_lost: 'You are now on the waiting list of {{team}} for {{startAt, dateTime}}',
  name_place_won:
    '{{player}} now has a place with {{team}} on {{startAt, dateTime}}. They are not on the app, so let them know.',
  name_place_lost:
    '{{player}} is now on the waiting list of {{team}} for {{startAt, dateTime}}. They are not on the app, so let them know.',

  // With no opponent.
  match_scheduled_alone: 'Can you play? {{team}}, {{startAt, dateTime}}',
  match_cancelled_alone: '{{team}} on {{startAt, dateTime}} is cancelled',
  match_moved_alone: '{{team}} has moved its match. It is on {{startAt, dateTime}}.',
  ready_cleared_alone:
    '{{team}} is no longer ready for {{startAt, dateTime}}: {{cause}}. Now {{yesCount}} of {{minimum}}.',
  minimum_reached_alone:
    '{{team}} has the {{minimum}} it needs for {{startAt, dateTime}}. You can mark it ready.',
  yes_dropped_alone:
    '{{cause}}. {{team}} has {{yesCount}} for {{startAt, dateTime}}, and the minimum is {{minimum}}.',
  yes_restored_alone:
    '{{player}} can play again. {{team}} has {{yesCount}} for {{startAt, dateTime}}, and the minimum is {{minimum}}.',
  reminder_alone: '{{team}} needs your answer. Can you play on {{startAt, dateTime}}?',
  still_short_alone:
    '{{team}} is still short, with {{yesCount}} of {{minimum}} for {{startAt, dateTime}}',
  not_ready_yet_alone:
    '{{team}} has enough players for {{startAt, dateTime}}, but is not marked ready',

  // For a week and all that follow it.
  match_cancelled_following:
    'The weekly match of {{team}} is cancelled from {{startAt, dateTime}} on',
  match_moved_following:
    'The weekly match of {{team}} has moved, starting with {{startAt, dateTime}}',
  series_stopped: 'The weekly match of {{team}} has stopped, as nobody answered {{weeks}} in a row',

  player_offered: '{{actor}} offers to play for {{team}} on {{startAt, dateTime}}',
  opponent_offered: '{{opponent}} offers to play {{team}} on {{startAt, dateTime}}',
  opponent_accepted: '{{opponent}} accepted! {{team}} plays them on {{startAt, dateTime}}',
  opponent_found: '{{team}} has an opponent for {{startAt, dateTime}}: {{opponent}}',
  offer_declined: '{{opponent}} declined your offer to play on {{startAt, dateTime}}',
  offer_closed: 'Your offer to {{opponent}} for {{startAt, dateTime}} is no longer needed',
  offer_match_cancelled:
    '{{opponent}}’s match on {{startAt, dateTime}} is cancelled, which ends your offer',
  offer_clashed:
    'Your offer to {{opponent}} for {{startAt, dateTime}} was withdrawn, as you now have a match around then',
  offer_match_moved:
    '{{opponent}} moved the match that you offered to play. It is on {{startAt, dateTime}}. Withdraw if that no longer suits.',

  message_received: '{{actor}}: {{text}}',
  booking_made: '{{actor}} booked {{ground}} for {{startAt, dateTime}}',
  booking_given_up: '{{actor}} cancelled their booking of {{ground}} on {{startAt, dateTime}}',
  booking_cancelled: '{{ground}} cancelled your booking on {{startAt, dateTime}}',
  booking_cancelled_hidden:
    'Your booking on {{startAt, dateTime}} is cancelled, as the people who run this service have hidden {{ground}}',
  team_booking_cancelled:
    'The booking of {{ground}} for {{team}} on {{startAt, dateTime}} is cancelled',
  booking_address_changed:
    '{{ground}}, which you booked for {{startAt, dateTime}}, has a new address: {{address}}',
  booking_match_moved:
    'The match of {{team}} has moved, and you still have {{ground}} booked for {{startAt, dateTime}}. Move or release the booking.',
  booking_match_cancelled:
    'The match of {{team}} is cancelled, and you still have {{ground}} booked for {{startAt, dateTime}}. Release it if you don’t need it.',
  match_placed: '{{team}} plays at {{ground}} on {{startAt, dateTime}}',
  match_place_erased:
    'The match of {{team}} on {{startAt, dateTime}} needs its place set again, as whoever typed it has deleted their account',
  match_booking_lost:
    'The match of {{team}} on {{startAt, dateTime}} has lost its booking at {{ground}}',
  match_ground_closed:
    '{{ground}} has closed. The match of {{team}} on {{startAt, dateTime}} needs another place.',
  tournament_entered: '{{team}} is invited to {{tournament}}',
  entry_requested: '{{team}} asks to enter {{tournament}}',
  entry_accepted: '{{team}} accepted its place in {{tournament}}',
  entry_confirmed: '{{team}} is in {{tournament}}',
  entry_declined: '{{team}} was not given a place in {{tournament}}',
  entry_removed: '{{team}} was taken out of {{tournament}}',
  entry_withdrawn: '{{team}} withdrew from {{tournament}}',
  tournament_moved:
    '{{team}}: {{tournament}} now runs from {{startDate, date}} to {{endDate, date}}',
  tournament_moved_day: '{{team}}: {{tournament}} is now on {{startDate, date}}',
  tournament_cancelled: '{{tournament}} is called off, so {{team}} will not play in it',
  tournament_drawn: 'The draw for {{tournament}} is out. See who {{team}} plays.',
  tournament_redrawn: '{{tournament}} has a new draw, which replaces the fixtures of {{team}}',
  tournament_won: '{{team}} won {{tournament}}!',
  team_hidden: '{{team}} has been hidden by the people who run this service',
  ground_hidden: '{{ground}} has been hidden by the people who run this service',
  tournament_hidden: '{{tournament}} has been hidden by the people who run this service',
  team_shown: '{{team}} is no longer hidden',
  ground_shown: '{{ground}} is no longer hidden',
  tournament_shown: '{{tournament}} is no longer hidden',
  tournament_reinstated: '{{tournament}} is on again, and {{team}} is still in it',
  unknown: 'Something has changed. Update the app to see what.',

  // A report, with the reader's team first.
  result: { score: '{{scored}}–{{conceded}}', notPlayed: 'not played' },

  // What follows a cancellation's sentence.
  cancelled: {
    reason: '{{sentence}}. {{actor}} called it off: “{{reason}}”',
    byGround: '{{sentence}}: “{{reason}}”',
    walkover: '{{sentence}}. A side is out of the tournament, so it is a walkover.',
    teamClosed: '{{sentence}}, as {{opponent}} has closed',
  },

  // Why a yes stopped counting.
  cause: {
    no: '{{player}} can’t play',
    maybe: '{{player}} changed to maybe',
    left: '{{player}} left the team',
    removed: '{{player}} was removed from the team',
    switched: '{{player}} switched sides',
    dropped_out: '{{player}} dropped out as a stand-in',
    released: '{{player}} is no longer standing in',
  },
};
