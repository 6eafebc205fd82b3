import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { precompress } from './scripts/precompress.mjs';
import { serviceWorker } from './scripts/serviceWorker.mjs';
import { webFonts } from './scripts/webFonts.mjs';

const here = (file) => path.join(import.meta.dirname, file);
const EXTENSIONS = ['.jsx', '.js', '.mjs', '.tsx', '.ts'];

export default defineConfig({
  root: here('web'),
  base: '/app/',
  plugins: [react(), webFonts(), serviceWorker(), precompress()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, '.json'],
    alias: [
      { find: /^react-native$/, replacement: here('web/reactNative.js') },
      { find: '#rules', replacement: here('../rules') },
    ],
  },
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    // The page's content security policy is strict, so nothing becomes a data: address.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    rolldownOptions: {
      // React Native libraries, such as the QR code's, publish JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      checks: { bundlerTimings: false },
      // Gesture-handler tries to require these, and works without them.
      external: ['react-native-reanimated', 'react-native-worklets'],
    },
  },
});
