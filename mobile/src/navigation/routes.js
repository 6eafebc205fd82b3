import { joinPath } from '#rules/links.js';
import { ChallengeComposer } from '../features/challenges/screens/ChallengeComposer';
import { ChallengeDetail } from '../features/challenges/screens/ChallengeDetail';
import { Challenges } from '../features/challenges/screens/Challenges';
import { Home } from '../features/home/screens/Home';
import { MatchDetail } from '../features/matches/screens/MatchDetail';
import { Inbox } from '../features/notices/screens/Inbox';
import { EditProfile } from '../features/profile/screens/EditProfile';
import { Settings } from '../features/profile/screens/Settings';
import { useRequestCount } from '../features/rosters/queries';
import { JoinTeam } from '../features/rosters/screens/JoinTeam';
import { MatchHistory } from '../features/teams/screens/MatchHistory';
import { TeamDetail } from '../features/teams/screens/TeamDetail';
import { TeamForm } from '../features/teams/screens/TeamForm';
import { Teams } from '../features/teams/screens/Teams';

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
  { name: 'EditProfile', component: EditProfile, path: 'settings/profile', title: 'profile.edit' },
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
  { name: 'MatchDetail', component: MatchDetail, path: 'matches/:matchId', title: 'matches.title' },
  { name: 'Inbox', component: Inbox, path: 'notifications', title: 'inbox.title' },
];
