import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { layout, radius, space, themedStyles } from '../constants/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.surface, styles.card, style]} />;
}

/** A card of rows, with a divider between each. */
export function Panel({ children, style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.surface, styles.panel, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function ListCard({
  style,
  chosen,
  ...rest
}: TouchableProps & { chosen?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      style={[styles.surface, styles.listCard, chosen && styles.chosen, style]}
    />
  );
}

interface LabelProps {
  title: string;
  aside?: string;
}

export function SectionLabel({ title, aside }: LabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.spread, styles.label]}>
      <Text variant="label" color="secondary" heading={2} style={layout.shrink}>
        {title}
      </Text>
      {aside !== undefined && (
        <Text variant="small" color="secondary">
          {aside}
        </Text>
      )}
    </View>
  );
}

export function Section({
  children,
  ...label
}: LabelProps & { children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label.title}>
      <SectionLabel {...label} />
      <View style={layout.stack}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  surface: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    boxShadow: shadows.card,
  },
  card: { borderRadius: radius.panel, padding: space.lg, gap: space.md },
  panel: { borderRadius: radius.panel, paddingHorizontal: space.lg },
  listCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    padding: space.md,
    marginBottom: space.sm,
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: colors.accentTint, borderColor: colors.brand },
  label: { paddingHorizontal: space.xs, paddingTop: space.lg, paddingBottom: space.sm },
}));
