import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE = path.join(import.meta.dirname, '../web/worker.js');

/** A Vite plugin that writes the service worker, with the list of this build's files above it. */
export function serviceWorker() {
  return {
    name: 'service-worker',
    enforce: 'post',
    generateBundle(options, bundle) {
      const files = Object.keys(bundle);
      // The page names every other file by its hash, so it changes whenever one of them does.
      const id = createHash('sha256').update(bundle['index.html'].source).digest('hex');
      const source = `self.release = ${JSON.stringify({ id, files })};\n${readFileSync(SOURCE)}`;
      this.emitFile({ type: 'asset', fileName: 'worker.js', source });
    },
  };
}
