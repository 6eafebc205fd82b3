import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

// Sign-out hands `clearCache` paths that are safe only while the library takes them as relative.

const LIBRARY = path.dirname(require.resolve('react-native-compressor/package.json'));

function sourceOf(folder, marker) {
  const root = path.join(LIBRARY, folder);
  const source = readdirSync(root, { recursive: true })
    .filter((name) => /\.(kt|swift)$/.test(name))
    .map((name) => readFileSync(path.join(root, name), 'utf8'))
    .find((text) => text.includes(marker));
  return source.slice(source.indexOf(marker)).split(/resolve\("done"\)/)[0];
}

test('on Android the library clears only loose files, under the app’s cache folder', () => {
  const body = sourceOf('android/src/main', 'fun clearCache(cacheDir: String?,promise');
  expect(body).toContain('getCacheDir().getAbsolutePath() + cacheDirectory');
  expect(body).toContain('if (file.isFile)');
});

test('on iOS the library starts from the app’s Library/Caches', () => {
  const body = sourceOf('ios', 'func cleanCacheDir');
  expect(body).toContain('(.cachesDirectory, .userDomainMask, true)');
  expect(body).toContain('(cacheDirectoryPath as NSString).appendingPathComponent(cachePathDir)');
});
