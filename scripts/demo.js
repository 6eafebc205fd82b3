import './prepare.js';

// A static import would be resolved before the packages exist.
await import('../server/demo/main.js');
