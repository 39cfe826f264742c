import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout, size, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';

const TOGGLE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** Every control is built on this: it has a role, a thumb-sized target and a pressed state. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps): ReactElement {
  // In a browser, Pressable answers to the space bar only as a button.
  const spaceBar = TOGGLE_ROLES.includes(role) && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      rest.onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      {...spaceBar}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  iconSize = 24,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[layout.centre, rest.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.35 },
});
