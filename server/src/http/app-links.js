import { APP_LINK_PATHS } from '#rules/links.js';
import { PUBLIC_FILE } from './guards.js';
import { anyObject, arrayOf } from './shapes.js';

const appleClaim = (appId) => ({
  appIDs: [appId],
  components: APP_LINK_PATHS.map((path) => ({ '/': `${path}*` })),
});

// Android takes the paths from the app's own manifest.
const androidClaim = ({ id, fingerprints }) => ({
  relation: ['delegate_permission/common.handle_all_urls'],
  target: { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: fingerprints },
});

/** Tells iOS and Android which app may open this server's links. With no settings, none may. */
export function addAppLinks(app, { config: { iosAppId, androidApp } }) {
  const serve = (file, summary, shape, body) =>
    app.get(
      `/.well-known/${file}`,
      { config: PUBLIC_FILE, schema: { summary, response: { 200: shape } } },
      async () => body,
    );

  serve('apple-app-site-association', 'The iOS app that opens universal links', anyObject, {
    applinks: { details: iosAppId ? [appleClaim(iosAppId)] : [] },
  });
  serve(
    'assetlinks.json',
    'The Android app that opens app links',
    arrayOf(anyObject),
    androidApp ? [androidClaim(androidApp)] : [],
  );
}
