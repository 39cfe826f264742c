import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout, radius, space, themedStyles } from '../constants/theme';
import { haptics } from '../services/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The mark of a checkbox or radio button. The row around it is the control. */
export function Tick({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.centre, styles.tick, round && styles.round, checked && styles.ticked]}>
      {checked && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

interface SegmentedProps<Value> {
  label: string;
  role?: 'radio' | 'tab';
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string>({
  label,
  role = 'radio',
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen }}
            onPress={() => {
              haptics.choice();
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[layout.centre, styles.face, chosen && styles.chosenFace]}>
              <Text
                variant="control"
                weight={chosen ? '600' : '500'}
                color={chosen ? 'text' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows, dark }) => ({
  tick: { width: 24, height: 24, borderRadius: 7, borderWidth: 1.5, borderColor: colors.outline },
  round: { borderRadius: radius.round },
  ticked: { backgroundColor: colors.accent, borderColor: colors.accent },
  track: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.fill },
  segment: { flex: 1, padding: 3 },
  face: { flexGrow: 1, borderRadius: radius.chip, paddingHorizontal: space.xs },
  chosenFace: { backgroundColor: dark ? colors.track : colors.card, boxShadow: shadows.card },
}));
