import type { CaseSummary } from '@bedside/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { specialtyIcon } from '../../constants/specialties';
import { layout, space, type Tone } from '../../constants/theme';
import { Badge } from '../Badge';
import { ListCard } from '../Card';
import { Icon, IconTile } from '../Icon';
import { Text } from '../Text';
import { DifficultyBars, difficultyName } from './Difficulty';

const STATUS_TONES: Record<CaseSummary['status'], Tone> = {
  new: 'secondary',
  in_progress: 'warning',
  completed: 'success',
};

interface Props {
  summary: CaseSummary;
  /** Offline, and not saved on this device. */
  unavailable: boolean;
  onOpen(summary: CaseSummary): void;
}

export const CaseCard = memo(function CaseCard({
  summary,
  unavailable,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { title, specialty, difficulty, status } = summary;
  // An attempt in progress can be resumed whatever the lock says.
  const locked = summary.locked && !summary.inProgress;
  const statusName = t(`library.status.${status}`);
  const facts = [
    title,
    specialty,
    difficultyName(difficulty),
    statusName,
    locked && t('library.locked'),
    unavailable && t('library.notSaved'),
  ];
  return (
    <ListCard
      aria-label={facts.filter(Boolean).join(', ')}
      disabled={unavailable}
      onPress={() => onOpen(summary)}
      style={unavailable && styles.unavailable}
    >
      <IconTile
        name={unavailable ? 'cloudOff' : specialtyIcon(specialty)}
        tone={locked || unavailable ? 'secondary' : 'accent'}
      />
      <View style={[layout.fill, layout.tightStack]}>
        <Text variant="cardTitle">{title}</Text>
        <View style={styles.facts}>
          <Text variant="caption" color="secondary">
            {specialty}
          </Text>
          <View style={layout.tightRow}>
            <DifficultyBars difficulty={difficulty} />
            <Text variant="caption" color="secondary">
              {difficultyName(difficulty)}
            </Text>
          </View>
        </View>
      </View>
      <View style={styles.state}>
        <Badge label={statusName} tone={STATUS_TONES[status]} />
        {locked && (
          <View style={layout.tightRow}>
            <Icon name="lock" size={12} />
            <Text variant="small" color="secondary">
              {t('library.locked')}
            </Text>
          </View>
        )}
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  state: { alignItems: 'flex-end', gap: space.xs },
  unavailable: { opacity: 0.5 },
});
