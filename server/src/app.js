import Fastify, { LogController } from 'fastify';
import { MAX_BODY_BYTES, UPLOAD_TIMEOUT } from '#rules/limits.js';
import { createIdentify } from './features/auth/sessions.js';
import { authRoutes } from './features/auth/routes.js';
import { blockingRoutes } from './features/blocking/routes.js';
import { calendarRoutes } from './features/calendar/routes.js';
import { challengeRoutes } from './features/challenges/routes.js';
import { chatRoutes } from './features/chat/routes.js';
import { deletionRoutes } from './features/deletion/routes.js';
import { attachSockets } from './features/delivery/sockets.js';
import { unsubscribeRoutes } from './features/delivery/unsubscribe.js';
import { discoverRoutes } from './features/discover/routes.js';
import { bookingRoutes } from './features/grounds/booking-routes.js';
import { daySheetRoutes } from './features/grounds/day-sheet-routes.js';
import { groundRoutes } from './features/grounds/routes.js';
import { totalsRoutes } from './features/grounds/totals-routes.js';
import { homeRoutes } from './features/home/routes.js';
import { idempotencyRoutes } from './features/idempotency/routes.js';
import { imageRoutes } from './features/images/routes.js';
import { linkRoutes } from './features/links/routes.js';
import { matchRoutes } from './features/matches/routes.js';
import { moderationRoutes } from './features/moderation/routes.js';
import { noticeRoutes } from './features/notices/routes.js';
import { placeRoutes } from './features/places/routes.js';
import { policyRoutes } from './features/policies/routes.js';
import { ratingRoutes } from './features/ratings/routes.js';
import { resultRoutes } from './features/results/routes.js';
import { rosterRoutes } from './features/rosters/routes.js';
import { searchRoutes } from './features/search/routes.js';
import { statusRoutes } from './features/status/routes.js';
import { teamRoutes } from './features/teams/routes.js';
import { tournamentRoutes } from './features/tournaments/routes.js';
import { userRoutes } from './features/users/routes.js';
import { wantedRoutes } from './features/wanted/routes.js';
import { addAppLinks } from './http/app-links.js';
import { createErrorHandler, notFoundHandler } from './http/errors.js';
import { addGuards } from './http/guards.js';
import { addHeaders } from './http/headers.js';
import { addInputChecks } from './http/input.js';
import { withMissingPage } from './http/missing-page.js';
import { addOpenApi } from './http/openapi.js';
import { addTurns } from './http/turns.js';
import { addWebApp } from './http/web-app.js';

const FEATURES = [
  statusRoutes,
  idempotencyRoutes,
  placeRoutes,
  imageRoutes,
  noticeRoutes,
  userRoutes,
  authRoutes,
  discoverRoutes,
  groundRoutes,
  bookingRoutes,
  daySheetRoutes,
  totalsRoutes,
  matchRoutes,
  calendarRoutes,
  chatRoutes,
  linkRoutes,
  challengeRoutes,
  wantedRoutes,
  teamRoutes,
  ratingRoutes,
  resultRoutes,
  rosterRoutes,
  tournamentRoutes,
  blockingRoutes,
  homeRoutes,
  searchRoutes,
  unsubscribeRoutes,
  deletionRoutes,
  policyRoutes,
  moderationRoutes,
];

/** Builds the API, the sockets and the web app on one Fastify instance, without listening. */
export async function buildApp(context) {
  const handleError = withMissingPage(createErrorHandler(context), context);
  const hops = context.config.trustProxy;
  const app = Fastify({
    loggerInstance: context.log,
    // Addresses hold usernames and search terms, so only faults are logged.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    // Long enough for a photo on a weak signal, and an upload that stalls lets go of its place.
    requestTimeout: UPLOAD_TIMEOUT,
    trustProxy: hops > 0 && ((address, hop) => hop < hops),
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  app.decorate('routeList', []);
  app.addHook('onRoute', (route) => void app.routeList.push(route));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(notFoundHandler);

  const identify = createIdentify(context);
  addInputChecks(app, context);
  addHeaders(app, context);
  addTurns(app, context);
  await addGuards(app, context, identify);
  await addOpenApi(app);
  await addWebApp(app, context);
  addAppLinks(app, context);
  for (const addRoutes of FEATURES) await addRoutes(app, context);
  attachSockets(app, context, identify);
  return app;
}
