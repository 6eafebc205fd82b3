// npm runs this after installing a checkout, and so when it installs the package from a git URL.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT, ensureWebApp } from './setup.js';

// An install without the dev packages has no build tools, and serves the API alone.
if (existsSync(path.join(ROOT, 'node_modules/vite'))) await ensureWebApp();
