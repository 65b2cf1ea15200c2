import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useRetryAction } from './useRetryAction.js';

/** Returns the `refreshControl` of a Screen or List. Pulling down runs `syncAction`. */
export function useRefreshControl(syncAction) {
  const { colors } = useTheme();
  const { isLoading, onPress } = useRetryAction(syncAction);
  return (
    <RefreshControl
      refreshing={isLoading}
      onRefresh={onPress}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
