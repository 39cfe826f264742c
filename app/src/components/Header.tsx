import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, size, space } from '../constants/theme';
import { Text } from './Text';
import { IconButton } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** Controls at the right. With them, the title moves from the centre to the left. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  children,
  onBack,
}: Props & { onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const align = children ? undefined : 'center';
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevronLeft"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={layout.fill}>
        <Text
          variant="header"
          heading={1}
          align={align}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="small"
            color="secondary"
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function TabHeader({ title, subtitle, children }: Props): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <View style={layout.spread}>
        <Text variant="title" heading={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {children}
      </View>
      {subtitle !== undefined && <Text color="secondary">{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: space.xs,
    paddingRight: space.md,
    paddingBottom: space.xs,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: size.target - space.sm,
    paddingLeft: space.xs,
  },
  tabHeader: { paddingLeft: 20, paddingRight: space.lg, paddingTop: space.xs, paddingBottom: 10 },
});
