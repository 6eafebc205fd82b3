import { accountRoutes } from './accounts.js';
import { calendarRoutes } from './calendar.js';
import { drawRoutes } from './draws.js';
import { groundRoutes } from './grounds.js';
import { linkRoutes } from './links.js';
import { teamRoutes } from './teams.js';
import { wantedRoutes } from './wanted.js';

/**
 * Every route, as `'METHOD /url': [who may call it, prepare]`. `prepare(scene)` sets up whatever a
 * valid call needs and gives `[path, body]`.
 */
export const ROUTES = {
  ...accountRoutes,
  ...calendarRoutes,
  ...teamRoutes,
  ...linkRoutes,
  ...groundRoutes,
  ...drawRoutes,
  ...wantedRoutes,
};
