import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { initI18n } from '#rules/i18n.js';
import { getZone } from '../utils/clock';
import { auth } from './en/auth';
import { bookings } from './en/bookings';
import { calendar } from './en/calendar';
import { challenges } from './en/challenges';
import { chat } from './en/chat';
import { common } from './en/common';
import { daySheet } from './en/daySheet';
import { discover } from './en/discover';
import { draws } from './en/draws';
import { grounds } from './en/grounds';
import { help } from './en/help';
import { home } from './en/home';
import { images } from './en/images';
import { inbox } from './en/inbox';
import { invitations } from './en/invitations';
import { joining } from './en/joining';
import { matchEdits } from './en/matchEdits';
import { matches } from './en/matches';
import { moves } from './en/moves';
import { newMatch } from './en/newMatch';
import { owner } from './en/owner';
import { places } from './en/places';
import { prices } from './en/prices';
import { profile } from './en/profile';
import { ratings } from './en/ratings';
import { rosters } from './en/rosters';
import { safety } from './en/safety';
import { search } from './en/search';
import { squad } from './en/squad';
import { standIns } from './en/standIns';
import { teams } from './en/teams';
import { totals } from './en/totals';
import { tournaments } from './en/tournaments';
import { wanted } from './en/wanted';

// One file for each feature, beside the rules' own `problems`, `terms` and `notices`.
const text = {
  auth,
  bookings,
  calendar,
  challenges,
  chat,
  common,
  daySheet,
  discover,
  grounds,
  help,
  home,
  images,
  inbox,
  invitations,
  joining,
  matchEdits,
  moves,
  matches,
  newMatch,
  owner,
  places,
  prices,
  profile,
  ratings,
  rosters,
  safety,
  search,
  squad,
  standIns,
  teams,
  totals,
  tournaments,
  wanted,
  draws,
};

export const i18n = initI18n(createInstance().use(initReactI18next), {
  getZone,
  text,
  saveMissing: true,
  // Tests fail on any console error.
  missingKeyHandler: (_languages, _namespace, key) => console.error(`No text for "${key}"`),
});
