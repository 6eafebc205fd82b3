/** Asks before a browser's tab is reloaded or closed. A phone gives an app no such say. */
export function useUnloadGuard() {}
