import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { layout, radius, space, themedStyles, useTheme, type Tone } from '../constants/theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  busy?: boolean;
  /** Drawn as a card of its own, as in a sheet, and not as a line of a panel. */
  boxed?: boolean;
  chosen?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  tone = 'accent',
  trailing,
  busy,
  boxed,
  chosen,
  ...control
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { onPress, disabled } = control;
  const style = [
    styles.row,
    boxed && styles.boxed,
    chosen && styles.chosen,
    boxed && disabled && styles.disabled,
  ];
  const chevron = onPress && !disabled && <Icon name="chevronRight" size={18} />;
  const content = (
    <>
      {icon && (
        <IconTile
          name={icon}
          tone={disabled ? 'secondary' : tone}
          size={boxed ? 40 : 32}
          solid={chosen}
        />
      )}
      <View style={layout.fill}>
        <Text
          variant={boxed ? 'cardTitle' : 'body'}
          weight={boxed ? '600' : '500'}
          color={disabled ? 'secondary' : 'text'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : trailing === undefined ? (
        chevron
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable aria-busy={busy} {...control} onPress={busy ? undefined : onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  boxed: {
    paddingHorizontal: 14,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { backgroundColor: colors.accentTint, borderColor: colors.brand },
  disabled: { backgroundColor: colors.page, borderColor: colors.divider },
}));
