import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useOnline } from '../api/online';
import { colors } from '../theme/tokens';

/** Pull-to-refresh that spins for the user's own pull, and not for background refetches. */
export function useRefreshControl(onRefresh) {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  if (!onRefresh) return undefined;

  const refresh = async () => {
    setPulled(true);
    await onRefresh();
    setPulled(false);
  };
  return (
    <RefreshControl
      refreshing={pulled && online}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
