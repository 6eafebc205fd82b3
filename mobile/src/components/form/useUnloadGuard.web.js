import { useEffect } from 'react';

/** Has the browser ask before its tab is reloaded or closed. */
export function useUnloadGuard(unsaved) {
  useEffect(() => {
    if (!unsaved) return;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
