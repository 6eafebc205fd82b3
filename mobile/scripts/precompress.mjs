import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** A Vite plugin that writes .br and .gz beside each text file, so the server never compresses. */
export function precompress() {
  return {
    name: 'precompress',
    async writeBundle({ dir }, bundle) {
      const files = Object.keys(bundle)
        .filter((name) => /\.(js|css|html|svg)$/.test(name))
        .map((name) => path.join(dir, name));
      await Promise.all(
        files.flatMap((file) =>
          Object.entries(ENCODERS).map(async ([suffix, encode]) =>
            writeFile(`${file}.${suffix}`, await encode(await readFile(file))),
          ),
        ),
      );
    },
  };
}
