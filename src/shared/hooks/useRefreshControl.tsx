import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '../../theme';
import {useOfflineStatus} from './useOfflineStatus';

/** The spinner follows the user's pull only, never a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const {isOffline} = useOfflineStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    onRefresh && (
      <RefreshControl
        // An offline refetch is paused, and settles only after reconnection.
        refreshing={isRefreshing && !isOffline}
        onRefresh={handleRefresh}
        tintColor={colors.secondaryText}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
