import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { layout, radius, space, themedStyles } from '../constants/theme';
import { haptics } from '../services/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  chosen: boolean;
  trailingIcon?: IconName;
}

export function Chip({ label, chosen, trailingIcon, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={layout.centre}>
      <View style={[layout.tightRow, styles.chip, chosen && styles.chosen]}>
        <Text
          variant="control"
          weight={chosen ? '600' : '500'}
          color={chosen ? 'accent' : trailingIcon ? 'text' : 'secondary'}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={chosen ? 'accent' : 'text'} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Another filter, drawn ahead of the options. */
  leading?: ReactNode;
}

export function ChipRow<Value extends string>({
  options,
  value,
  onChange,
  leading,
}: ChipRowProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[layout.row, layout.gutter]}
    >
      {leading}
      {leading !== undefined && <View style={styles.rule} />}
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          chosen={option.value === value}
          onPress={() => {
            haptics.choice();
            onChange(option.value);
          }}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The row runs to the screen's edges, past the gutter of whatever holds it.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginTop: 6 },
  chip: {
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accentTint, borderColor: colors.brand },
  rule: { width: 1, height: 20, backgroundColor: colors.border },
}));
