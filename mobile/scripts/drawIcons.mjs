// Draws the app's icon for every shell. Run it after changing the crest, and commit what it writes.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

// A team's crest with a tick cut out, on Android's 108-unit grid, of which the middle 72 show.
const SHIELD = 'M54 29 L74.5 36.5 V53 C74.5 66 66 75.5 54 80 C42 75.5 33.5 66 33.5 53 V36.5 Z';
const TICK = 'M41.5 54.5 L50.5 63.5 L67 47 L62.6 42.6 L50.5 54.7 L45.9 50.1 Z';
const CREST = `${SHIELD} ${TICK}`;
const YELLOW = '#FFCC00';
const RES = 'android/app/src/main/res';

const tile = (radius) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <rect x="18" y="18" width="72" height="72" rx="${radius}" fill="#000000"/>
  <path fill="${YELLOW}" fill-rule="evenodd" d="${CREST}"/>
</svg>
`;

const vector = ({
  dp,
  margin,
  colour,
}) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${108 - 2 * margin}" android:viewportHeight="${108 - 2 * margin}">
    <group android:translateX="${-margin}" android:translateY="${-margin}">
        <path android:fillColor="${colour}" android:fillType="evenOdd" android:pathData="${CREST}" />
    </group>
</vector>
`;

const picture = (radius, size) =>
  sharp(Buffer.from(tile(radius)), { density: size })
    .resize(size)
    .png();

const files = {
  'assets/icon.svg': tile(16),
  'web/public/icon-192.png': await picture(16, 192).toBuffer(),
  'web/public/icon-512.png': await picture(16, 512).toBuffer(),
  // The system cuts these two to its own shape.
  'web/public/icon-maskable.png': await picture(0, 512).toBuffer(),
  'web/public/apple-touch-icon.png': await picture(0, 180).removeAlpha().toBuffer(),
  [`${RES}/drawable/ic_launcher_foreground.xml`]: vector({ dp: 108, margin: 0, colour: YELLOW }),
  [`${RES}/drawable/ic_notification.xml`]: vector({ dp: 24, margin: 26, colour: '#FFFFFF' }),
  // Android 7 has no adaptive icons, and scales this one down.
  [`${RES}/mipmap-xxxhdpi/ic_launcher.png`]: await picture(16, 192).toBuffer(),
  // The App Store refuses an icon with an alpha channel.
  'ios/SportsTeamBooking/Images.xcassets/AppIcon.appiconset/icon.png': await picture(0, 1024)
    .removeAlpha()
    .toBuffer(),
};

for (const [name, content] of Object.entries(files)) {
  const file = path.join(import.meta.dirname, '..', name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}
