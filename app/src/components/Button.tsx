import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  layout,
  radius,
  size,
  space,
  themedStyles,
  useNarrow,
  useTheme,
  type ColorName,
} from '../constants/theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  danger: 'onAccent',
  link: 'accent',
} as const satisfies Record<string, ColorName>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Shown in place of the label on the smallest phones. */
  shortLabel?: string;
  kind?: keyof typeof LABEL_COLORS;
  compact?: boolean;
  busy?: boolean;
  icon?: IconName;
  /** A mark that is not one of the app's icons. */
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Button({
  label,
  shortLabel = label,
  kind = 'primary',
  compact,
  busy,
  disabled,
  icon,
  leading,
  trailingIcon,
  style,
  onPress,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[kind];
  const narrow = useNarrow();
  const small = compact || kind === 'link';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      {...rest}
      style={[
        layout.centre,
        small ? styles.compact : styles.full,
        kind !== 'primary' && styles[kind],
        kind === 'primary' && !small && !disabled && styles.glow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {kind === 'primary' && (
        <Gradient name="primary" borderRadius={small ? radius.card : radius.panel} />
      )}
      <View style={[layout.row, styles.content, busy && styles.hidden]}>
        {leading}
        {icon && <Icon name={icon} size={18} color={kind === 'secondary' ? 'accent' : color} />}
        <Text
          variant={small || narrow ? 'body' : 'header'}
          weight="600"
          color={color}
          align="center"
          style={layout.shrink}
        >
          {narrow ? shortLabel : label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
      {busy && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  full: {
    minHeight: size.control,
    borderRadius: radius.panel,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  compact: { borderRadius: radius.card, paddingHorizontal: 14 },
  content: { maxWidth: '100%' },
  glow: { boxShadow: shadows.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.error },
  link: {},
  disabled: { opacity: 0.5 },
  hidden: { opacity: 0 },
}));
