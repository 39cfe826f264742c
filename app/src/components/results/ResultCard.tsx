import type { TestResult } from '@bedside/contract';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, space, themedStyles } from '../../constants/theme';
import { referenceRange } from '../../utils/format';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Study } from './Study';

const ICONS: Record<TestResult['category'], IconName> = {
  blood: 'testTube',
  imaging: 'scanLine',
  bedside: 'activity',
};

function Value({ name, value, unit, flag, ...limits }: TestResult['values'][number]): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const range = referenceRange(limits);
  return (
    <View accessible role="group" style={[layout.row, styles.value]}>
      <View style={layout.fill}>
        <Text>{name}</Text>
        {range !== null && (
          <Text variant="small" color="secondary">
            {t('results.range', { range })}
          </Text>
        )}
      </View>
      {flag && (
        <Badge
          tone="error"
          icon={flag === 'low' ? 'arrowDown' : 'arrowUp'}
          label={t(`results.${flag}`)}
        />
      )}
      <View style={styles.reading}>
        <Text variant="cardTitle" color={flag ? 'error' : 'text'} align="right">
          {value}
        </Text>
        {unit !== '' && (
          <Text variant="small" color="secondary" align="right">
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A result's image, values and report. With an image, the learner reads it first and the report second. */
export function ResultBody({ result }: { result: TestResult }): ReactElement {
  const { t } = useTranslation();
  const [reportAsked, setReportAsked] = useState(false);
  const { imageUrl, values, result: report } = result;
  return (
    <View style={layout.stack}>
      {imageUrl !== null && <Study name={result.name} path={imageUrl} />}
      {values.length > 0 && (
        <View>
          {values.map((value) => (
            <Value key={value.name} {...value} />
          ))}
        </View>
      )}
      {report !== null && imageUrl !== null && (
        <Button
          compact
          kind="tinted"
          icon="fileText"
          label={t(reportAsked ? 'results.hideReport' : 'results.showReport')}
          aria-expanded={reportAsked}
          onPress={() => setReportAsked(!reportAsked)}
        />
      )}
      {report !== null && (imageUrl === null || reportAsked) && <Text selectable>{report}</Text>}
    </View>
  );
}

export const ResultCard = memo(function ResultCard({
  result,
}: {
  result: TestResult;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={result.name} style={styles.card}>
      <View style={layout.row}>
        <Icon name={ICONS[result.category]} size={18} color="accent" />
        <Text variant="cardTitle" heading={3} style={layout.fill}>
          {result.name}
        </Text>
      </View>
      <ResultBody result={result} />
    </Card>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: { marginBottom: space.sm, paddingBottom: space.md },
  value: { paddingVertical: 7, borderTopWidth: 1, borderTopColor: colors.divider },
  reading: { minWidth: 56 },
}));
