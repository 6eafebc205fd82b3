import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPHS_MODULE = 'virtual:icon-glyphs';
const FONTS = path.join(import.meta.dirname, '../assets/fonts');
const SOURCE = path.join(import.meta.dirname, '../src');

// A native `fontFamily` is one name, with no fall-back list. So each family gets a face from the
// system under Outfit's own, for the scripts that Outfit lacks.
const SYSTEM_FACES = ['Roboto', 'Segoe UI', 'Helvetica Neue', 'Arial', 'Noto Sans', 'DejaVu Sans'];
const LATIN = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x2010, 0x2027],
  [0x20ac, 0x20ac],
  [0x2122, 0x2122],
  [0x2212, 0x2212],
];

const characters = ([first, last]) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

function systemFace(family) {
  const weight = family.endsWith('Bold') ? ' Bold' : '';
  const sources = SYSTEM_FACES.map((face) => `local("${face}${weight}")`);
  return `@font-face{font-family:"${family}";src:${sources}}`;
}

/** The glyph of each icon whose name is a string literal somewhere under `folder`. */
function findIcons(folder) {
  const all = require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
  const words = readdirSync(folder, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap(
      (file) =>
        readFileSync(path.join(folder, file), 'utf8').match(/(?<=['"`])[a-z\d-]+(?=['"`])/g) ?? [],
    );
  return Object.fromEntries(
    words
      .filter((word) => Object.hasOwn(all, word))
      .sort()
      .map((name) => [name, String.fromCodePoint(all[name])]),
  );
}

/** A Vite plugin that cuts the phone's fonts down to what the web app uses. */
export function webFonts() {
  let glyphs;
  const links = [];

  function emit(build, name, source, link) {
    const file = build.getFileName(build.emitFile({ type: 'asset', name, source }));
    const href = build.environment.config.base + file;
    links.push({ tag: 'link', injectTo: 'head', attrs: { ...link, href } });
    return href;
  }

  async function subsetFace(build, file, text, display) {
    const family = path.basename(file, '.ttf');
    const font = await subsetFont(readFileSync(file), text, { targetFormat: 'woff2' });
    // Without a preload, a font would start to load only after the script had run.
    const url = emit(build, `${family}.woff2`, font, {
      rel: 'preload',
      as: 'font',
      crossorigin: true,
    });
    return `@font-face{font-family:"${family}";src:url("${url}");font-display:${display}}`;
  }

  return {
    name: 'web-fonts',
    async buildStart() {
      glyphs = findIcons(SOURCE);
      const iconFile = require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`);
      const faces = [await subsetFace(this, iconFile, Object.values(glyphs).join(''), 'block')];
      const latin = LATIN.map(characters).join('');
      for (const file of readdirSync(FONTS).filter((name) => name.endsWith('.ttf'))) {
        faces.push(systemFace(path.basename(file, '.ttf')));
        faces.push(await subsetFace(this, path.join(FONTS, file), latin, 'swap'));
      }
      emit(this, 'fonts.css', faces.join('\n'), { rel: 'stylesheet' });
    },
    resolveId: (id) => (id === GLYPHS_MODULE ? id : null),
    load: (id) => (id === GLYPHS_MODULE ? `export default ${JSON.stringify(glyphs)};` : null),
    transformIndexHtml: () => links,
  };
}
