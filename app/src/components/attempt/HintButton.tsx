import type { Attempt } from '@bedside/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { layout, motion, radius, themedStyles, useNarrow } from '../../constants/theme';
import { hintPointsLeft, isStuck } from '../../utils/attempt';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { HintSheet } from './HintSheet';

const PULSE_SCALE = 1.16;

export function HintButton({
  attempt,
  closeLabel,
}: {
  attempt: Attempt;
  closeLabel?: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const narrow = useNarrow();
  const [open, setOpen] = useState(false);
  const points = hintPointsLeft(attempt);

  const scale = useSharedValue(1);
  const pulsing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const stuck = isStuck(attempt);
  const pulsed = useRef(stuck);
  useEffect(() => {
    if (!stuck || pulsed.current) return;
    pulsed.current = true;
    const timing = { duration: motion.pulse };
    scale.set(withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)));
  }, [scale, stuck]);

  return (
    <>
      <Animated.View style={pulsing}>
        <Pill
          icon="lightbulb"
          tone="warning"
          label={narrow ? undefined : t('hints.button')}
          aria-label={t('hints.buttonLabel', { count: points })}
          onPress={() => setOpen(true)}
        >
          <View style={[layout.centre, styles.points]}>
            <Text variant="small" weight="700" color="onAccent" allowFontScaling={false}>
              {points}
            </Text>
          </View>
        </Pill>
      </Animated.View>
      {open && (
        <HintSheet
          attempt={attempt}
          closeLabel={closeLabel ?? t('hints.back')}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  points: {
    width: 20,
    height: 20,
    marginRight: -3,
    borderRadius: radius.round,
    backgroundColor: colors.warning,
  },
}));
