import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { layout, radius, space, themedStyles, useTheme } from '../constants/theme';
import type { ToastTone } from '../utils/toast';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<ToastTone, IconName> = {
  success: 'circleCheck',
  warning: 'triangleAlert',
  error: 'circleAlert',
};

function ToastCard({
  type,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = type as ToastTone;
  if (!isVisible) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.toast, { borderLeftColor: colors[tone] }]}>
      <IconTile name={ICONS[tone]} tone={tone} round />
      <View style={layout.fill}>
        <Text weight="600">{text1}</Text>
        {text2 !== undefined && (
          <Text variant="caption" color="secondary">
            {text2}
          </Text>
        )}
      </View>
    </View>
  );
}

const draw = (params: ToastConfigParams<unknown>): ReactElement => <ToastCard {...params} />;
const config: ToastConfig = { success: draw, warning: draw, error: draw };

export function ToastHost(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '90%',
    minHeight: 60,
    padding: space.md,
    borderRadius: radius.panel,
    borderLeftWidth: 4,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
