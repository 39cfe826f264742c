import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout, radius, space, themedStyles } from '../../constants/theme';
import { Avatar } from '../Avatar';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export function LearnerBubble({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.learnerRow}>
      <View style={[styles.bubble, styles.learner]}>
        <Text selectable>{text}</Text>
      </View>
      {children}
    </View>
  );
}

export function PatientBubble({
  speaker,
  children,
}: {
  speaker: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.patientRow}>
      <Avatar name={speaker} size={32} />
      <View style={[styles.bubble, styles.patient]}>{children}</View>
    </View>
  );
}

/** A small line under a learner's bubble. */
export function BubbleNote({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View style={layout.tightRow}>
      <Icon name={icon} size={12} />
      <Text variant="small" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  learnerRow: { alignItems: 'flex-end', gap: space.xs, paddingTop: space.md, paddingLeft: 44 },
  patientRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingTop: space.md,
    paddingRight: 28,
  },
  bubble: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radius.bubble,
  },
  learner: { borderBottomRightRadius: 4, backgroundColor: colors.fill },
  patient: {
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
