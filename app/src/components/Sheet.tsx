import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, motion, radius, size, space, themedStyles } from '../constants/theme';
import { Button } from './Button';
import { Text } from './Text';

const MAX_SHARE_OF_WINDOW = 0.88;

interface Props {
  title: string;
  message?: string;
  aside?: ReactNode;
  closeLabel?: string;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is mounted. The modal gives it a focus trap, Escape and Android's Back. */
export function Sheet({
  title,
  message,
  aside,
  closeLabel,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={useIsFocused()}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            maxDynamicContentSize={height * MAX_SHARE_OF_WINDOW}
            animationConfigs={{ duration: motion.enter }}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={onClose}
          >
            <BottomSheetScrollView
              contentContainerStyle={[
                styles.content,
                { paddingBottom: Math.max(bottom, space.lg) },
              ]}
            >
              <View style={styles.heading}>
                <View style={layout.spread}>
                  <Text variant="headline" heading={2} style={layout.shrink}>
                    {title}
                  </Text>
                  {aside}
                </View>
                {message !== undefined && <Text color="secondary">{message}</Text>}
              </View>
              {children}
              <Button
                kind="secondary"
                label={closeLabel ?? t('common.close')}
                onPress={onClose}
                style={styles.close}
              />
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

// The library's own background and handle announce themselves as sliders.
function Background(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: size.column, pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: space.lg,
    borderRadius: 2,
    backgroundColor: colors.track,
  },
  content: { paddingHorizontal: 20, gap: space.sm },
  heading: { gap: 6, marginBottom: space.sm },
  close: { marginTop: space.sm },
}));
