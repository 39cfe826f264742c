import {
  Children,
  startTransition,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space, themedStyles, useTheme } from '../constants/theme';
import { OfflineBanner } from './Notice';
import { useDeferredMount } from './useDeferredMount';

/** Leaves room under a focused field for its error or its suggestions. */
const FIELD_CLEARANCE = 140;

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** A white page, as for chat and sign-in. */
  plain?: boolean;
  /** Keeps the footer above the keyboard. A form uses `FormBody` instead. */
  aboveKeyboard?: boolean;
  offlineMessage?: string;
}

export function Screen({
  header,
  children,
  plain,
  aboveKeyboard = false,
  offlineMessage,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const content = useDeferredMount() && children;
  return (
    <View
      role="main"
      style={[
        layout.fill,
        {
          paddingTop: Math.max(top, space.sm),
          backgroundColor: plain ? colors.plainPage : colors.page,
        },
      ]}
    >
      {header}
      <OfflineBanner message={offlineMessage} />
      {aboveKeyboard ? (
        // The keyboard covers the home bar, so the footer's room for it is given back.
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-Math.max(bottom - space.md, 0)}
          style={layout.fill}
        >
          {content}
        </KeyboardAvoidingView>
      ) : (
        content
      )}
    </View>
  );
}

/** Keeps the end of scrolling content clear of the home bar. */
function useBottomRoom(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + space.xl };
}

export function Body({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[layout.list, useBottomRoom()]}>
      {children}
    </ScrollView>
  );
}

/** A long page, drawn in short slices and one child a frame, so that its top shows at once. */
export function LongBody({ children }: { children: ReactNode }): ReactElement {
  const parts = useMemo(() => Children.toArray(children), [children]);
  const [drawn, setDrawn] = useState(0);
  useEffect(() => {
    if (drawn >= parts.length) return;
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(drawn + 1)));
    return () => cancelAnimationFrame(frame);
  }, [drawn, parts.length]);
  return <Body>{parts.slice(0, drawn)}</Body>;
}

/** Scrolls the focused field clear of the keyboard. */
export function FormBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.list,
        layout.looseStack,
        { paddingTop: space.md },
        useBottomRoom(),
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}>{children}</View>
  );
}

/** Two buttons side by side, or one above the other where their labels need the room. */
export function ButtonPair({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={layout.wrap}>
      {Children.map(children, (button) => button && <View style={layout.grow}>{button}</View>)}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: {
    gap: space.sm,
    paddingTop: 10,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.plainPage,
  },
}));
