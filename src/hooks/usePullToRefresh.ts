import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from '../themes';

/** Returns props for a `RefreshControl` that spins for a pull, and not for a background refetch. */
export function usePullToRefresh(
  refetch: () => PromiseLike<unknown>,
): RefreshControlProps {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  return {
    refreshing,
    tintColor: colors.secondaryText,
    colors: [colors.link],
    progressBackgroundColor: colors.surface,
    async onRefresh() {
      setRefreshing(true);
      await refetch();
      setRefreshing(false);
    },
  };
}
