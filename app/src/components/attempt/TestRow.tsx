import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { layout } from '../../constants/theme';
import { Badge } from '../Badge';
import { ListCard } from '../Card';
import { Text } from '../Text';
import { Tick } from '../Toggles';

interface Props {
  id: string;
  name: string;
  selected: boolean;
  /** In an earlier round. It can be ordered again. */
  ordered: boolean;
  onToggle(testId: string): void;
}

export const TestRow = memo(function TestRow({
  id,
  name,
  selected,
  ordered,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard
      role="checkbox"
      aria-checked={selected}
      chosen={selected}
      onPress={() => onToggle(id)}
      style={styles.row}
    >
      <Tick checked={selected} />
      <Text weight="500" style={layout.fill}>
        {name}
      </Text>
      {ordered && <Badge tone="success" label={t('investigations.ordered')} />}
    </ListCard>
  );
});

const styles = StyleSheet.create({ row: { minHeight: 52, marginBottom: 6 } });
