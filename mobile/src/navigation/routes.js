import { EditProfile } from '../features/profile/screens/EditProfile';
import { Settings } from '../features/profile/screens/Settings';
import { TeamDetail } from '../features/teams/screens/TeamDetail';
import { TeamForm } from '../features/teams/screens/TeamForm';
import { Teams } from '../features/teams/screens/Teams';

/**
 * Every signed-in screen. `path` is its link, and `title` the key of its text. A route with
 * `tab: {icon, activeIcon, useCount?}` is a tab, in this order. The rest open above the tabs.
 */
export const routes = [
  {
    name: 'Teams',
    component: Teams,
    path: 'teams',
    title: 'teams.title',
    tab: { icon: 'shield-account-outline', activeIcon: 'shield-account' },
  },
  { name: 'TeamForm', component: TeamForm, path: 'teams/form/:teamId?', title: 'teams.form.title' },
  { name: 'TeamDetail', component: TeamDetail, path: 'teams/:teamId', title: 'teams.team' },
  {
    name: 'Settings',
    component: Settings,
    path: 'settings',
    title: 'profile.settings',
    tab: { icon: 'cog-outline', activeIcon: 'cog' },
  },
  { name: 'EditProfile', component: EditProfile, path: 'settings/profile', title: 'profile.edit' },
];
