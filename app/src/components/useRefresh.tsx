import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../constants/theme';
import { isOnline } from '../store/connection';

/** Refreshes a tab whenever it comes back into view, and returns the control for doing so by hand. */
export function useRefresh(
  refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [pulled, setPulled] = useState(false);
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function pull(): void {
    if (!isOnline()) return;
    setPulled(true);
    void refetch({ cancelRefetch: true }).finally(() => setPulled(false));
  }

  return (
    <RefreshControl
      refreshing={pulled && isOnline()}
      onRefresh={pull}
      tintColor={colors.accent}
      colors={[colors.accent]}
    />
  );
}
