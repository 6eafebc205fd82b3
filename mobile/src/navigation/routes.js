import { bookingPath, joinPath, wantedPath } from '#rules/links.js';
import { BookingConfirm } from '../features/bookings/screens/BookingConfirm';
import { BookingDetail } from '../features/bookings/screens/BookingDetail';
import { MyBookings } from '../features/bookings/screens/MyBookings';
import { ChallengeComposer } from '../features/challenges/screens/ChallengeComposer';
import { ChallengeDetail } from '../features/challenges/screens/ChallengeDetail';
import { Challenges } from '../features/challenges/screens/Challenges';
import { Conversation } from '../features/chat/screens/Conversation';
import { Conversations } from '../features/chat/screens/Conversations';
import { Discover } from '../features/discover/screens/Discover';
import { Player } from '../features/discover/screens/Player';
import { GroundDetail } from '../features/grounds/screens/GroundDetail';
import { Grounds } from '../features/grounds/screens/Grounds';
import { Home } from '../features/home/screens/Home';
import { MatchDetail } from '../features/matches/screens/MatchDetail';
import { Inbox } from '../features/notices/screens/Inbox';
import { GroundForm } from '../features/owner/screens/GroundForm';
import { OwnerConsole } from '../features/owner/screens/OwnerConsole';
import { OwnerGround } from '../features/owner/screens/OwnerGround';
import { OwnerTotals } from '../features/owner/screens/OwnerTotals';
import { TournamentForm } from '../features/owner/screens/TournamentForm';
import { DeleteAccount } from '../features/profile/screens/DeleteAccount';
import { EditProfile } from '../features/profile/screens/EditProfile';
import { Help } from '../features/profile/screens/Help';
import { Settings } from '../features/profile/screens/Settings';
import { useRequestCount } from '../features/rosters/queries';
import { JoinTeam } from '../features/rosters/screens/JoinTeam';
import { BlockedPeople } from '../features/safety/screens/BlockedPeople';
import { NewMatch } from '../features/scheduling/screens/NewMatch';
import { Search } from '../features/search/screens/Search';
import { MatchHistory } from '../features/team-pages/screens/MatchHistory';
import { TeamDetail } from '../features/team-pages/screens/TeamDetail';
import { Teams } from '../features/team-pages/screens/Teams';
import { TeamForm } from '../features/teams/screens/TeamForm';
import { MakeDraw } from '../features/tournaments/screens/MakeDraw';
import { TournamentDetail } from '../features/tournaments/screens/TournamentDetail';
import { Tournaments } from '../features/tournaments/screens/Tournaments';
import { Wanted } from '../features/wanted/screens/Wanted';

/**
 * Every signed-in screen. `path` is its link, and `title` the key of its text. A route with
 * `tab: {icon, activeIcon, useCount?}` is a tab, in this order. The rest open above the tabs.
 */
export const routes = [
  {
    name: 'Home',
    component: Home,
    path: '',
    title: 'home.title',
    tab: { icon: 'home-outline', activeIcon: 'home' },
  },
  {
    name: 'Teams',
    component: Teams,
    path: 'teams',
    title: 'teams.title',
    tab: {
      icon: 'shield-account-outline',
      activeIcon: 'shield-account',
      useCount: useRequestCount,
    },
  },
  {
    name: 'Discover',
    component: Discover,
    path: 'discover',
    title: 'discover.title',
    tab: { icon: 'compass-outline', activeIcon: 'compass' },
  },
  {
    name: 'Grounds',
    component: Grounds,
    path: 'grounds',
    title: 'grounds.title',
    tab: { icon: 'stadium-outline', activeIcon: 'stadium' },
  },
  {
    name: 'Tournaments',
    component: Tournaments,
    path: 'tournaments',
    title: 'tournaments.title',
    tab: { icon: 'trophy-outline', activeIcon: 'trophy' },
  },
  { name: 'TeamForm', component: TeamForm, path: 'teams/form/:teamId?', title: 'teams.form.title' },
  { name: 'JoinTeam', component: JoinTeam, path: joinPath(':username'), title: 'joining.title' },
  { name: 'TeamDetail', component: TeamDetail, path: 'teams/:teamId', title: 'teams.team' },
  {
    name: 'MatchHistory',
    component: MatchHistory,
    path: 'teams/:teamId/matches',
    title: 'teams.history',
  },
  {
    name: 'Settings',
    component: Settings,
    path: 'settings',
    title: 'profile.settings',
  },
  { name: 'Help', component: Help, path: 'settings/help', title: 'help.title' },
  { name: 'EditProfile', component: EditProfile, path: 'settings/profile', title: 'profile.edit' },
  {
    name: 'DeleteAccount',
    component: DeleteAccount,
    path: 'settings/delete',
    title: 'profile.deletion.title',
  },
  {
    name: 'BlockedPeople',
    component: BlockedPeople,
    path: 'settings/blocked',
    title: 'safety.blocked.title',
  },
  { name: 'Player', component: Player, path: 'players/:userId', title: 'discover.player' },
  { name: 'Search', component: Search, path: 'search', title: 'search.title' },
  { name: 'Challenges', component: Challenges, path: 'challenges', title: 'challenges.title' },
  {
    name: 'ChallengeComposer',
    component: ChallengeComposer,
    path: 'challenges/new',
    title: 'challenges.new',
  },
  {
    name: 'ChallengeDetail',
    component: ChallengeDetail,
    path: 'challenges/:challengeId',
    title: 'challenges.one',
  },
  { name: 'NewMatch', component: NewMatch, path: 'matches/new', title: 'newMatch.title' },
  { name: 'MatchDetail', component: MatchDetail, path: 'matches/:matchId', title: 'matches.title' },
  { name: 'Wanted', component: Wanted, path: wantedPath(':matchId'), title: 'wanted.title' },
  {
    name: 'GroundDetail',
    component: GroundDetail,
    path: 'grounds/:groundId',
    title: 'grounds.one',
  },
  {
    name: 'BookingConfirm',
    component: BookingConfirm,
    path: 'grounds/:groundId/book',
    title: 'bookings.confirm.title',
  },
  { name: 'MyBookings', component: MyBookings, path: 'bookings', title: 'bookings.title' },
  {
    name: 'BookingDetail',
    component: BookingDetail,
    path: bookingPath(':bookingId'),
    title: 'bookings.one',
  },
  {
    name: 'TournamentDetail',
    component: TournamentDetail,
    path: 'tournaments/:tournamentId',
    title: 'tournaments.one',
  },
  {
    name: 'MakeDraw',
    component: MakeDraw,
    path: 'tournaments/:tournamentId/draw',
    title: 'draws.title',
  },
  {
    name: 'TournamentForm',
    component: TournamentForm,
    path: 'owner/tournament-form/:tournamentId?',
    title: 'tournaments.one',
  },
  { name: 'OwnerConsole', component: OwnerConsole, path: 'owner', title: 'owner.title' },
  { name: 'OwnerTotals', component: OwnerTotals, path: 'owner/totals', title: 'totals.title' },
  {
    name: 'OwnerGround',
    component: OwnerGround,
    path: 'owner/grounds/:groundId',
    title: 'owner.ground',
  },
  {
    name: 'GroundForm',
    component: GroundForm,
    path: 'owner/ground-form/:groundId?',
    title: 'grounds.one',
  },
  { name: 'Conversations', component: Conversations, path: 'chat', title: 'chat.title' },
  {
    name: 'Conversation',
    component: Conversation,
    path: 'chat/:conversationId',
    title: 'chat.title',
  },
  { name: 'Inbox', component: Inbox, path: 'notifications', title: 'inbox.title' },
];
