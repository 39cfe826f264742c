import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space, themedStyles } from '../../constants/theme';
import { Badge } from '../Badge';
import { Text } from '../Text';
import { IconButton } from '../Touchable';

const ZOOM = { most: 6, step: 1.6, doubleTap: 2.5 };

interface Props {
  name: string;
  uri: string;
  onClose(): void;
}

export function StudyViewer({ name, uri, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // The point at the centre of the screen, in the unzoomed image's own points.
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const withinImage = (offset: number, extent: number): number => {
    'worklet';
    const reach = (extent / 2) * (1 - 1 / scale.get());
    return clamp(offset, -reach, reach);
  };

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, ZOOM.most)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(withinImage(x.get() + changeX / scale.get(), width));
      y.set(withinImage(y.get() + changeY / scale.get(), height));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : ZOOM.doubleTap))),
  );

  const zoomed = useAnimatedStyle(
    () => ({
      transform: [
        { scale: scale.get() },
        { translateX: withinImage(x.get(), width) },
        { translateY: withinImage(y.get(), height) },
      ],
    }),
    [scale, x, y, width, height],
  );

  const zoomBy = (factor: number): void =>
    scale.set(withTiming(clamp(scale.get() * factor, 1, ZOOM.most)));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={[layout.row, styles.bar]}>
          <Text variant="header" color="onDark" heading={2} style={layout.fill}>
            {name}
          </Text>
          <Badge tone="warning" label={t('results.simulated')} />
          <IconButton icon="x" label={t('common.close')} color="onDark" onPress={onClose} />
        </View>
        <GestureDetector gesture={gestures}>
          <View collapsable={false} style={styles.stage}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.picture, zoomed]}>
              <Image
                source={{ uri }}
                accessibilityLabel={name}
                contentFit="contain"
                allowDownscaling={false}
                style={layout.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[layout.row, layout.centre, styles.bar]}>
          <IconButton
            icon="zoomOut"
            label={t('results.zoomOut')}
            color="onDark"
            onPress={() => zoomBy(1 / ZOOM.step)}
          />
          <IconButton
            icon="zoomIn"
            label={t('results.zoomIn')}
            color="onDark"
            onPress={() => zoomBy(ZOOM.step)}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.lightbox },
  bar: { paddingVertical: space.sm, paddingHorizontal: space.lg },
  stage: { flex: 1, overflow: 'hidden' },
  // Otherwise a browser starts dragging the image itself.
  picture: { pointerEvents: 'none' },
}));
