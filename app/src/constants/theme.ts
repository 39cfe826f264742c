import { createContext, use } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

const lightColors = {
  page: '#F8FAFC',
  plainPage: '#FFFFFF',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E2E8F0',
  cardBorder: '#EEF2F6',
  divider: '#F1F5F9',
  track: '#E2E8F0',
  outline: '#7F97B5',
  quietBar: '#CBD5E1',
  text: '#1A202C',
  secondary: '#627188',
  brand: '#46B7C6',
  accent: '#297A85',
  accentTint: '#ECF8F9',
  onAccent: '#FFFFFF',
  success: '#0B7D57',
  successTint: '#D1FAE5',
  warning: '#9B6306',
  warningTint: '#FEF3C7',
  hintPoint: '#F59E0B',
  error: '#D11212',
  errorTint: '#FEE2E2',
  onDark: '#FFFFFF',
  weeklyLabel: '#FFFFFF',
  weeklyBorder: 'transparent',
  scrim: 'rgba(0, 0, 0, 0.5)',
  lightbox: '#000000',
};

export type ColorName = keyof typeof lightColors;
type Gradient = readonly [string, string, ...string[]];

export interface Theme {
  dark: boolean;
  colors: Record<ColorName, string>;
  gradients: Record<'primary' | 'weekly' | 'weeklyButton', Gradient>;
  shadows: Record<'card' | 'raised' | 'primary' | 'tabBar', string | undefined>;
}

const light: Theme = {
  dark: false,
  colors: lightColors,
  gradients: {
    primary: ['#297A85', '#297A85'],
    weekly: ['#2C7DAD', '#2C8094', '#1E8477'],
    weeklyButton: ['#FFFFFF', '#FFFFFF'],
  },
  shadows: {
    card: '0 1px 3px rgba(0, 0, 0, 0.05)',
    raised: '0 8px 24px rgba(15, 23, 42, 0.14)',
    primary: '0 8px 16px rgba(70, 183, 198, 0.25)',
    tabBar: '0 -4px 12px rgba(0, 0, 0, 0.06)',
  },
};

const dark: Theme = {
  dark: true,
  colors: {
    ...lightColors,
    page: '#0D0D0D',
    plainPage: '#0D0D0D',
    card: '#191919',
    fill: '#252525',
    border: 'rgba(255, 255, 255, 0.1)',
    cardBorder: 'rgba(255, 255, 255, 0.1)',
    divider: 'rgba(255, 255, 255, 0.08)',
    track: '#383838',
    outline: '#818181',
    quietBar: '#454545',
    text: '#FAFAFA',
    secondary: '#A6A6A6',
    accent: '#46B7C6',
    accentTint: '#203133',
    onAccent: '#0D0D0D',
    success: '#10B981',
    successTint: '#183129',
    warning: '#F59E0B',
    warningTint: '#3A2D17',
    error: '#F15858',
    errorTint: '#391F1F',
    weeklyLabel: '#46B7C6',
    weeklyBorder: 'rgba(70, 183, 198, 0.35)',
  },
  gradients: {
    primary: ['#46B7C6', '#3D97C5'],
    weekly: ['#16303F', '#143338', '#12322E'],
    weeklyButton: ['#46B7C6', '#3D97C5'],
  },
  shadows: {
    card: undefined,
    raised: '0 8px 24px rgba(0, 0, 0, 0.6)',
    primary: '0 0 15px rgba(70, 183, 198, 0.4)',
    tabBar: undefined,
  },
};

/** A tone is a text colour together with the tint that it stays readable on. */
export const TINTS = {
  accent: 'accentTint',
  secondary: 'fill',
  success: 'successTint',
  warning: 'warningTint',
  error: 'errorTint',
} as const satisfies Partial<Record<ColorName, ColorName>>;
export type Tone = keyof typeof TINTS;

export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Inter Web", "Segoe UI", Roboto, sans-serif',
  default: 'System',
});

export const typography = {
  title: { fontSize: 32, lineHeight: 40, fontWeight: '600', letterSpacing: -0.8 },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '600', letterSpacing: -0.6 },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.5 },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.4 },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.4 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400', letterSpacing: -0.2 },
  control: { fontSize: 14, lineHeight: 20, fontWeight: '500', letterSpacing: -0.2 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: -0.1 },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400', letterSpacing: 0 },
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** 16 points, since Safari zooms the page to any smaller field. */
export const inputText = { fontFamily, fontSize: 16, letterSpacing: -0.2 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  badge: 6,
  chip: 10,
  card: 12,
  panel: 16,
  bubble: 18,
  dialog: 20,
  sheet: 24,
  round: 999,
} as const;

export const size = { target: 44, control: 54, column: 560 } as const;

export const motion = { quick: 200, enter: 300, pulse: 400 } as const;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.sm },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  stack: { gap: space.sm },
  tightStack: { gap: space.xs },
  looseStack: { gap: space.lg },
  centre: { alignItems: 'center', justifyContent: 'center' },
  gutter: { paddingHorizontal: space.lg },
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.xl },
});

/** On the smallest phones, labels give way so that controls keep their size. */
export function useNarrow(): boolean {
  return useWindowDimensions().width < 360;
}

/** Set once, in `AppFrame`. Asking the system instead would add a listener to every text and icon. */
export const DarkMode = createContext(false);

export function useTheme(): Theme {
  return use(DarkMode) ? dark : light;
}

/** Builds a component's styles once for each theme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(light));
  const darkStyles = StyleSheet.create(build(dark));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}

/** A ready-made style for each colour. A browser draws these faster than one written inline. */
function colorStyles<Style extends TextStyle>(
  styleOf: (color: string) => Style,
): () => Record<ColorName, Style> {
  return themedStyles(
    ({ colors }) =>
      Object.fromEntries(
        Object.entries(colors).map(([name, color]) => [name, styleOf(color)]),
      ) as Record<ColorName, Style>,
  );
}

export const useInks = colorStyles((color) => ({ color }));
export const useFills = colorStyles((backgroundColor) => ({ backgroundColor }));
