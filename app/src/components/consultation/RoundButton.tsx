import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { layout, motion, radius, size, themedStyles } from '../../constants/theme';
import { Gradient } from '../Gradient';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

function Halo(): ReactElement {
  const scale = useSharedValue(1.2);
  useEffect(
    () => scale.set(withRepeat(withTiming(1.45, { duration: motion.pulse }), -1, true)),
    [scale],
  );
  const pulsing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, useStyles().halo, pulsing]} />;
}

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  halo?: boolean;
}

/** The microphone, and the send arrow that takes its place. */
export function RoundButton({ icon, label, halo, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[layout.centre, styles.button, rest.disabled && styles.disabled]}
    >
      {halo && <Halo />}
      <Gradient name="primary" borderRadius={radius.round} />
      <Icon name={icon} size={22} color="onAccent" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    userSelect: 'none',
  },
  halo: { borderRadius: radius.round, backgroundColor: colors.brand, opacity: 0.3 },
  disabled: { opacity: 0.4 },
}));
