import type { Briefing } from '@bedside/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../constants/theme';
import { splitReading } from '../../utils/format';
import { Card } from '../Card';
import { Text } from '../Text';

export function Vitals({ vitals }: Pick<Briefing, 'vitals'>): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {Object.entries(vitals).map(([name, reading]) => {
          const [figure, unit] = splitReading(reading);
          return (
            <View key={name} accessible style={styles.cell}>
              <Text variant="small" color="secondary">
                {name}
              </Text>
              <Text variant="figure">
                {figure}
                <Text variant="small" color="secondary">
                  {` ${unit}`}
                </Text>
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  // The negative margin hides the rules along the top and left edges.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -1, marginLeft: -1 },
  cell: {
    flexGrow: 1,
    flexBasis: '33%',
    gap: 2,
    paddingVertical: space.md,
    paddingLeft: 14,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
}));
