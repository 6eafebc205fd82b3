import { readFileSync } from 'node:fs';
import path from 'node:path';
import currencies from 'country-to-currency';
import { isSupportedCountry } from 'libphonenumber-js/max';
import moment from 'moment-timezone';

/** A fault that the operator can put right. Its message is the one line that they see. */
export class SetupError extends Error {}

const isUrl = (schemes) => (value) =>
  URL.canParse(value) && schemes.includes(new URL(value).protocol.slice(0, -1));
const isWhole = (min, max) => (value) => /^\d+$/.test(value) && value >= min && value <= max;
const listed = (value) => value.split(',').map((item) => item.trim());

// What each setting must be. A bad value is never echoed, as a URL may hold a password.
const CHECKS = {
  PORT: [isWhole(0, 65535), 'a port number from 0 to 65535'],
  PUBLIC_URL: [
    (value) => isUrl(['http', 'https'])(value) && new URL(value).pathname === '/',
    'an http or https address with no path',
  ],
  DATABASE_URL: [(value) => /^postgres(ql)?:\/\//.test(value), 'a postgres:// address'],
  COUNTRY: [(value) => isSupportedCountry(value.toUpperCase()), 'a country code such as NP'],
  TIME_ZONE: [(value) => moment.tz.zone(value), 'a zone name such as Asia/Kathmandu'],
  SMTP_URL: [isUrl(['smtp', 'smtps']), 'an smtp:// or smtps:// address'],
  MAIL_FROM: [(value) => value.includes('@'), 'an e-mail address'],
  OPERATOR_EMAIL: [
    (value) => /^[\w.+'-]+@[a-z\d-]+(\.[a-z\d-]+)+$/i.test(value),
    'one plain e-mail address, such as help@example.com',
  ],
  SMS_URL: [isUrl(['http', 'https']), 'the http or https address of Kannel’s sendsms'],
  SMS_NOTICES: [(value) => ['true', 'false'].includes(value), 'true or false'],
  TRUST_PROXY: [isWhole(0, 10), 'the number of proxies in front, from 0 to 10'],
  IOS_APP_ID: [
    (value) => /^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/.test(value),
    'the team id and bundle id, such as ABCDE12345.com.example.teams',
  ],
  ANDROID_APP_ID: [
    (value) => /^[a-z]\w*(\.[a-z]\w*)+$/i.test(value),
    'an application id such as com.example.teams',
  ],
  ANDROID_CERT_SHA256: [
    (value) => listed(value).every((print) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/i.test(print)),
    'SHA-256 fingerprints as keytool prints them (14:6D:…), with commas between',
  ],
  RATE_LIMIT: [isWhole(1, 1e9), 'a number of requests a minute, at least 1'],
};

function onlyZoneOf(country) {
  const zones = moment.tz.zonesForCountry(country) ?? [];
  // The table also lists neighbours' zones that keep the same time, such as Berlin and Zurich.
  const own = zones.filter((zone) => moment.tz.zone(zone).countries().length === 1);
  const rules = new Set(zones.map((zone) => upcomingOffsets(moment.tz.zone(zone))));
  if (rules.size === 1) return own[0] ?? zones[0];
  throw new SetupError(`Set TIME_ZONE, since ${country} has no single one (${zones.join(', ')}).`);
}

const upcomingOffsets = (zone) =>
  [0, 3, 6, 9].map((months) => zone.utcOffset(moment().add(months, 'months'))).join();

function readWords(file) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)).split(/[\r\n,]+/);
  } catch {
    throw new SetupError('BANNED_WORDS_FILE must be a UTF-8 text file that the server can read.');
  }
}

/** Reads and checks the environment's settings. An empty one counts as not set. */
export function readConfig(source) {
  const env = Object.fromEntries(
    Object.entries(source)
      .map(([name, value]) => [name, String(value ?? '').trim()])
      .filter(([, value]) => value),
  );
  for (const [name, [passes, expected]] of Object.entries(CHECKS)) {
    if (env[name] && !passes(env[name])) throw new SetupError(`${name} must be ${expected}.`);
  }
  if (env.SMTP_URL && !env.MAIL_FROM) throw new SetupError('SMTP_URL needs MAIL_FROM as well.');
  if (env.SMS_NOTICES === 'true' && !env.SMS_URL) {
    throw new SetupError('SMS_NOTICES needs SMS_URL as well.');
  }
  if (Boolean(env.ANDROID_APP_ID) !== Boolean(env.ANDROID_CERT_SHA256)) {
    throw new SetupError('Set both ANDROID_APP_ID and ANDROID_CERT_SHA256, or neither.');
  }

  const country = env.COUNTRY?.toUpperCase() ?? 'NP';
  return {
    host: env.HOST ?? '127.0.0.1',
    port: Number(env.PORT ?? 3000),
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    sqliteFile: path.resolve(env.DATA_DIR ?? 'data', 'database.sqlite'),
    databaseUrl: env.DATABASE_URL,
    webDir: path.resolve(env.WEB_DIR ?? path.join(import.meta.dirname, '../../mobile/dist')),
    country,
    currency: currencies[country],
    timeZone: env.TIME_ZONE ? moment.tz.zone(env.TIME_ZONE).name : onlyZoneOf(country),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    operatorEmail: env.OPERATOR_EMAIL,
    policyFiles: { terms: env.TERMS_FILE, privacy: env.PRIVACY_FILE },
    bannedWords: env.BANNED_WORDS_FILE ? readWords(env.BANNED_WORDS_FILE) : [],
    smsUrl: env.SMS_URL,
    smsNotices: env.SMS_NOTICES === 'true',
    iosAppId: env.IOS_APP_ID,
    androidApp: env.ANDROID_APP_ID && {
      id: env.ANDROID_APP_ID,
      fingerprints: listed(env.ANDROID_CERT_SHA256.toUpperCase()),
    },
    trustProxy: Number(env.TRUST_PROXY ?? 0),
    rateLimit: Number(env.RATE_LIMIT ?? 600),
  };
}
