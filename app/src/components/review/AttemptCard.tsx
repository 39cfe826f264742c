import type { AttemptSummary } from '@bedside/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/theme';
import { dotted, longDate } from '../../utils/format';
import { ListCard } from '../Card';
import { Icon, IconTile } from '../Icon';
import { Ring } from '../Progress';
import { Text } from '../Text';

interface Props {
  summary: AttemptSummary;
  /** Offline, and not saved on this device. */
  unavailable: boolean;
  onOpen(attemptId: string): void;
}

export const AttemptCard = memo(function AttemptCard({
  summary,
  unavailable,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id, title, date, number, overall, status } = summary;
  const abandoned = status === 'abandoned';
  const facts = dotted(longDate(date), t('common.attempt', { number }));
  const outcome =
    overall === null
      ? t(abandoned ? 'common.abandoned' : 'scorecard.pending')
      : t('common.percent', { value: overall });
  return (
    <ListCard
      aria-label={dotted(title, facts, outcome, unavailable && t('library.notSaved'))}
      disabled={unavailable}
      onPress={() => onOpen(id)}
      style={unavailable && styles.unavailable}
    >
      {overall === null ? (
        <IconTile
          round
          size={48}
          name={abandoned ? 'ban' : 'hourglass'}
          tone={abandoned ? 'secondary' : 'warning'}
        />
      ) : (
        <Ring percent={overall} size={48}>
          <Text variant="small" weight="600" allowFontScaling={false}>
            {outcome}
          </Text>
        </Ring>
      )}
      <View style={[layout.fill, styles.words]}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" color="secondary">
          {facts}
          {overall === null && (
            <Text variant="caption" weight="500" color={abandoned ? 'secondary' : 'warning'}>
              {` · ${outcome}`}
            </Text>
          )}
        </Text>
      </View>
      <Icon name={unavailable ? 'cloudOff' : 'chevronRight'} size={18} />
    </ListCard>
  );
});

const styles = StyleSheet.create({ words: { gap: 2 }, unavailable: { opacity: 0.5 } });
