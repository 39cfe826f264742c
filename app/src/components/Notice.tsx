import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space, TINTS, useTheme, type Tone } from '../constants/theme';
import { toFailure } from '../services/failure';
import { useOnline } from '../store/connection';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ message, tone = 'secondary', icon, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[layout.row, styles.notice, { backgroundColor: colors[TINTS[tone]] }]}
    >
      <Icon name={icon ?? (tone === 'error' ? 'circleAlert' : 'info')} size={16} color={tone} />
      <Text variant="caption" weight="500" color={tone} style={[layout.fill, styles.message]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** Shows why a call failed, and nothing while there is no error. */
export function FailureNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="error" message={toFailure(error).message} /> : null;
}

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View style={styles.banner}>
      <Notice tone="warning" icon="cloudOff" message={message ?? t('offline.banner')} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.chip, paddingHorizontal: space.md },
  message: { paddingVertical: 9 },
  banner: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
