// The phone app's build settings, read here for Babel, Metro, Gradle and Xcode alike.
// `node settings.js NAME` prints one.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ENV_FILE = path.join(__dirname, '../.env');
const DEVELOPMENT_SERVER = 'http://localhost:3000';

function readSettings({ release = false, env = process.env, file = ENV_FILE } = {}) {
  const given = { ...(existsSync(file) && parseEnv(readFileSync(file, 'utf8'))), ...env };
  const address = (given.SERVER_URL || DEVELOPMENT_SERVER).replace(/\/+$/, '');

  // Release builds refuse clear text, so such an app would install and then never connect.
  const schemes = release ? ['https://'] : ['https://', 'http://'];
  if (!URL.canParse(address) || !schemes.some((scheme) => address.startsWith(scheme))) {
    throw new Error(
      `Set SERVER_URL in mobile/.env to an address that starts with ${schemes.join(' or ')} (it is "${address}").`,
    );
  }
  return {
    SERVER_URL: address,
    LINK_HOST: new URL(address).hostname,
    GOOGLE_MAPS_API_KEY: given.GOOGLE_MAPS_API_KEY ?? '',
  };
}

module.exports = { readSettings };

if (require.main === module) process.stdout.write(readSettings()[process.argv[2]]);
