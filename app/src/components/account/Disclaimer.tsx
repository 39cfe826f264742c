import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { queries } from '../../store/queries';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  const languageModel = useQuery(queries.serverInfo).data?.languageModel;
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Icon name="graduationCap" size={18} color="accent" />
        <Text weight="600" heading={2}>
          {t('disclaimer.title')}
        </Text>
      </View>
      <Text variant="caption" color="secondary">
        {[t('disclaimer.notADevice'), t('disclaimer.fictional'), t('disclaimer.unreviewed')].join(
          ' ',
        )}
      </Text>
      {languageModel && (
        <Text variant="caption" weight="500">
          {t('disclaimer.languageModel')}
        </Text>
      )}
    </View>
  );
}
