import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import { ThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { DarkMode, size, themedStyles, useTheme } from '../constants/theme';

export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <DarkMode value={useColorScheme() === 'dark'}>
      <Column>{children}</Column>
    </DarkMode>
  );
}

/** Hands Paper our colours, and keeps the app to one centred column in a wide window. */
function Column({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { dark, colors } = useTheme();
  const wide = useWindowDimensions().width > size.column;
  // Paper's default, by hook: importing its themes by name would bundle the whole library.
  const base = usePaperTheme();
  const paperTheme = useMemo(
    () => ({
      ...base,
      dark,
      colors: {
        ...base.colors,
        primary: colors.accent,
        onSurface: colors.text,
        outlineVariant: colors.divider,
      },
    }),
    [base, dark, colors],
  );

  return (
    <ThemeProvider theme={paperTheme}>
      <StatusBar style="auto" />
      <View style={styles.window}>
        <View style={[styles.column, wide && styles.ruled]}>{children}</View>
      </View>
    </ThemeProvider>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden' },
  ruled: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
}));
