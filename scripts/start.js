import './prepare.js';

// A static import would be resolved before the packages exist.
await import('../server/src/main.js');
