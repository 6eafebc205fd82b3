import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils.js';
import { PUBLIC, PUBLIC_FILE } from '../../http/guards.js';
import { boolean, maybeString, shape, string } from '../../http/shapes.js';
import { createHealthCheck } from './health.js';

const configShape = shape({
  country: string,
  currency: string,
  timeZone: string,
  zoneData: string,
  publicUrl: string,
  operatorEmail: maybeString,
  signIn: shape({ email: boolean, sms: boolean, console: boolean }),
  now: string,
});

/** The one zone's rules, so that the app need not carry the table of all of them. */
const packZone = (name) =>
  moment.tz.pack({ ...moment.tz.filterYears(moment.tz.zone(name), 2000, 2100), name });

export function statusRoutes(app, context) {
  const { config, clock, senders } = context;
  const checkHealth = createHealthCheck(context);
  app.get(
    '/health',
    {
      // Every phone on one network probes this, so it is not counted.
      config: PUBLIC_FILE,
      schema: {
        summary: '503 while the database is failing, and how the last sends went',
        response: { 200: shape({ status: string, email: string, sms: string }) },
      },
    },
    () => checkHealth(),
  );

  const zoneData = packZone(config.timeZone);
  const printsCodes = !senders.email && !senders.sms;
  const signIn = {
    email: printsCodes || Boolean(senders.email),
    sms: printsCodes || Boolean(senders.sms),
    console: printsCodes,
  };
  app.get(
    '/config',
    {
      config: PUBLIC,
      schema: { summary: 'What the app must know of this server', response: { 200: configShape } },
    },
    async () => {
      const { country, currency, timeZone, publicUrl, operatorEmail = null } = config;
      return {
        country,
        currency,
        timeZone,
        zoneData,
        publicUrl,
        operatorEmail,
        signIn,
        now: clock.now(),
      };
    },
  );
}
