import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../constants/theme';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

type Props = Pick<ComponentProps<typeof Row>, 'icon' | 'tone' | 'title' | 'subtitle'> & {
  startsOpen?: boolean;
  children: ReactNode;
};

/** A row of the debrief that opens to show more. */
export function Point({ startsOpen = false, children, ...row }: Props): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  return (
    <View>
      <Row
        {...row}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        trailing={<Icon name={open ? 'chevronUp' : 'chevronDown'} size={18} />}
      />
      {open && <View style={styles.detail}>{children}</View>}
    </View>
  );
}

export function Labelled({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={layout.tightStack}>
      <Text variant="label" color="accent">
        {label}
      </Text>
      {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: space.md, paddingLeft: 44, paddingBottom: space.lg },
});
