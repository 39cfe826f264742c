import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { layout, motion, radius, themedStyles } from '../../constants/theme';
import { PatientBubble } from './Bubble';

function Dot({ index }: { index: number }): ReactElement {
  const opacity = useSharedValue(0.35);
  useEffect(() => {
    opacity.set(
      withDelay(
        (index * motion.pulse) / 3,
        withRepeat(withTiming(1, { duration: motion.pulse }), -1, true),
      ),
    );
  }, [index, opacity]);
  return (
    <Animated.View
      style={[useStyles().dot, useAnimatedStyle(() => ({ opacity: opacity.get() }))]}
    />
  );
}

export function TypingDots({ speaker }: { speaker: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PatientBubble speaker={speaker}>
      <View
        role="progressbar"
        aria-label={t('consultation.typing', { name: speaker })}
        style={[layout.tightRow, styles.dots]}
      >
        {[0, 1, 2].map((index) => (
          <Dot key={index} index={index} />
        ))}
      </View>
    </PatientBubble>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dots: { height: 22 },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
}));
