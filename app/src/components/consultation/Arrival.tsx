import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../constants/theme';

const RISE = 12;

/** Fades a new reply in, and lifts it into place. */
export function Arrival({ children }: { children: ReactNode }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: motion.quick })), [progress]);
  const arriving = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: RISE * (1 - progress.get()) }],
  }));
  return <Animated.View style={arriving}>{children}</Animated.View>;
}
