/**
 * Every feature's query keys, so that a write or a live event can refresh just what it changed.
 * Invalidating a key covers all that start with it: add filters as `[...keys.challenges, box]`.
 */
export const keys = {
  me: ['me'],
  home: ['home'],
  teams: ['teams'],
  anyTeam: ['team'],
  team: (id) => ['team', id],
  challenges: ['challenges'],
  anyMatch: ['match'],
  match: (id) => ['match', id],
  notices: ['notices'],
  notificationPermission: ['notification-permission'],
  grounds: ['grounds'],
  ground: (id) => ['ground', id],
  bookings: ['bookings'],
  tournaments: ['tournaments'],
  tournament: (id) => ['tournament', id],
};
