import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { Inert } from '../components/Inert';
import { useDeferredMount } from '../components/useDeferredMount';
import { layout } from '../constants/theme';

/**
 * In a browser the stack would take a covered screen out of the layout, and its lists would lose
 * their place. As "transparent modals" screens stay laid out, and `Scene` hides them instead.
 */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: Platform.select({ web: 'transparentModal', default: 'card' }),
};

const COVERED = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

/** A tap only changes the route. The new screen is then drawn in slices, while the old one stays. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const covered = !useDeferredValue(focused) && !focused;
  const mounted = useDeferredMount();
  return (
    <Inert when={covered} style={[layout.fill, covered && COVERED]}>
      {mounted && children}
    </Inert>
  );
}

export function sceneLayout({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}
