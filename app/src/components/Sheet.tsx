import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, motion, radius, size, space, themedStyles } from '../constants/theme';
import { Button } from './Button';
import { Text } from './Text';
import { useDeferredMount } from './useDeferredMount';

const MAX_SHARE_OF_WINDOW = 0.88;

interface Props {
  title: string;
  message?: string;
  aside?: ReactNode;
  closeLabel?: string;
  /** The sheet scrolls back to its top whenever this changes. */
  rewindOn?: unknown;
  onClose(): void;
  children: ReactNode;
}

/** The library draws its footer as a component of its own, which takes no props from the sheet. */
const CloseAction = createContext({ label: '', onPress: (): void => undefined });

/** Open for as long as it is mounted. The modal gives it a focus trap, Escape and Android's Back. */
export function Sheet({
  title,
  message,
  aside,
  closeLabel,
  rewindOn,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const focused = useIsFocused();
  const mounted = useDeferredMount();
  const footerHeight = space.md + size.control + useFooterInset();
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [rewindOn]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={focused && mounted}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <View style={styles.column}>
          <CloseAction value={{ label: closeLabel ?? t('common.close'), onPress: onClose }}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              enableOverDrag={false}
              overDragResistanceFactor={0}
              maxDynamicContentSize={height * MAX_SHARE_OF_WINDOW}
              animationConfigs={{ duration: motion.enter }}
              backgroundComponent={Background}
              handleComponent={Handle}
              footerComponent={CloseFooter}
              onClose={onClose}
            >
              <BottomSheetScrollView
                ref={scroller}
                tabIndex={0}
                contentContainerStyle={[styles.content, { paddingBottom: footerHeight }]}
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
              </BottomSheetScrollView>
            </BottomSheet>
          </CloseAction>
        </View>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

function useFooterInset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.lg);
}

function CloseFooter(position: BottomSheetFooterProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useFooterInset();
  return (
    <BottomSheetFooter {...position}>
      <View style={[styles.footer, { paddingBottom }]}>
        <Button kind="secondary" {...use(CloseAction)} />
      </View>
    </BottomSheetFooter>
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
  column: { zIndex: 1, flex: 1, width: '100%', maxWidth: size.column, pointerEvents: 'box-none' },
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
  footer: { paddingTop: space.md, paddingHorizontal: 20, backgroundColor: colors.card },
}));
