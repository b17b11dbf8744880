import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useAttempt} from '../feedback/useAttempt';
import {usePalette} from '../theme/palette';

/** Spins only for a pull, not for the refetches that happen by themselves. */
export function usePullToRefresh(
  onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const {primary, surface} = usePalette();
  const attempt = useAttempt();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await attempt(onRefresh);
    setRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={surface}
    />
  );
}
