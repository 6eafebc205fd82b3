// In a browser the link waits in the address bar, which React Navigation reads when it mounts.

export const LINK_ROOT = 'app';

export const watchLinks = () => undefined;

export const getWaitingLink = () => window.location.href;

export const keepWaitingLink = () => undefined;

export const releaseWaitingLink = () => undefined;

export const forgetWaitingLink = () => window.history.replaceState(null, '', `/${LINK_ROOT}/`);
