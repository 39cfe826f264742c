import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { Row } from '../Row';

type Props = Pick<ComponentProps<typeof Row>, 'icon' | 'title' | 'subtitle' | 'busy'> & {
  value: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the switch, which makes it a target that a thumb cannot miss. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics.choice();
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.onDark },
}));
