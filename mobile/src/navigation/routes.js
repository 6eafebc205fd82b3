import { EditProfile } from '../features/profile/screens/EditProfile';
import { Settings } from '../features/profile/screens/Settings';

/**
 * Every signed-in screen. `path` is its link, and `title` the key of its text. A route with
 * `tab: {icon, activeIcon, useCount?}` is a tab, in this order. The rest open above the tabs.
 */
export const routes = [
  {
    name: 'Settings',
    component: Settings,
    path: 'settings',
    title: 'profile.settings',
    tab: { icon: 'cog-outline', activeIcon: 'cog' },
  },
  { name: 'EditProfile', component: EditProfile, path: 'settings/profile', title: 'profile.edit' },
];
