// Installs and builds what is missing, without starting the server.
import { ensurePackages, ensureWebApp } from './setup.js';

await ensurePackages();
await ensureWebApp();
