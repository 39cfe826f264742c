import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, radius, space, themedStyles } from '../../constants/theme';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function Brand({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[layout.centre, styles.brand]}>
      <View style={[layout.centre, styles.mark]}>
        <Gradient name="weekly" borderRadius={radius.dialog} />
        <Icon name="stethoscope" size={32} color="weeklyLabel" />
      </View>
      <Text variant="title" heading={1}>
        {t('common.appName')}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  brand: { paddingTop: space.lg, paddingBottom: space.xs },
  mark: {
    width: 64,
    height: 64,
    marginBottom: space.md,
    borderRadius: radius.dialog,
    boxShadow: shadows.primary,
  },
}));
