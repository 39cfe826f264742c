import type { CaseSummary } from '@bedside/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  layout,
  radius,
  size,
  space,
  themedStyles,
  useNarrow,
  useTheme,
} from '../../constants/theme';
import { dotted, timeLeft } from '../../utils/format';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DifficultyBars, difficultyName } from './Difficulty';

const HEARTBEAT = 'M0 36h14l5-5 5 5h6l4 6 7-38 7 50 5-18h8l6-7 6 7h17';

interface Props {
  summary: CaseSummary;
  endsAt: string;
  free: boolean;
  onOpen(summary: CaseSummary): void;
}

export function WeeklyCard({ summary, endsAt, free, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const narrow = useNarrow();
  const buttonColor = dark ? 'onAccent' : 'accent';
  return (
    <Touchable onPress={() => onOpen(summary)} style={styles.card}>
      <Gradient name="weekly" borderRadius={radius.dialog} />
      <View aria-hidden style={styles.heartbeat}>
        <Svg width={90} height={58}>
          <Path
            d={HEARTBEAT}
            fill="none"
            stroke={colors.onDark}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={layout.spread}>
        <Text variant="label" color="weeklyLabel" style={layout.shrink}>
          {t(free ? 'library.freeWeekly' : 'library.weekly')}
        </Text>
        <View style={layout.tightRow}>
          <Icon name="clock" size={14} color="onDark" />
          <Text variant="caption" weight="500" color="onDark">
            {timeLeft(endsAt)}
          </Text>
        </View>
      </View>
      <Text variant="headline" color="onDark" style={styles.title}>
        {summary.title}
      </Text>
      <View style={layout.spread}>
        <View style={layout.fill}>
          <Text variant="caption" weight="600" color="onDark">
            {summary.specialty}
          </Text>
          <View style={layout.tightRow}>
            <DifficultyBars difficulty={summary.difficulty} color="onDark" />
            <Text variant="caption" color="onDark" style={layout.shrink}>
              {dotted(difficultyName(summary.difficulty), t(`library.status.${summary.status}`))}
            </Text>
          </View>
        </View>
        <View style={[layout.row, styles.button]}>
          <Gradient name="weeklyButton" borderRadius={radius.card} />
          <Text weight="600" color={buttonColor}>
            {t(narrow ? 'library.openShort' : 'library.open')}
          </Text>
          <Icon name="arrowRight" size={18} color={buttonColor} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadows, dark }) => ({
  card: {
    gap: 10,
    padding: 18,
    marginBottom: space.lg,
    borderRadius: radius.dialog,
    boxShadow: dark ? `0 0 0 1px ${colors.weeklyBorder}` : shadows.primary,
  },
  heartbeat: { position: 'absolute', right: 0, top: 40, opacity: 0.3 },
  title: { paddingRight: 60, minHeight: 48 },
  button: {
    minHeight: size.target,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    boxShadow: dark ? shadows.primary : undefined,
  },
}));
