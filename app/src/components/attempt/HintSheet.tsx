import type { Attempt, HintOffer, HintTierId, TakenHint } from '@bedside/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, radius, space, themedStyles } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { useTakeHint } from '../../store/attemptActions';
import { refreshAttempt } from '../../store/attemptCache';
import { useOnline } from '../../store/connection';
import { hintPointsLeft } from '../../utils/attempt';
import { Button } from '../Button';
import { Icon, IconTile, type IconName } from '../Icon';
import { FailureNotice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const ICONS: Record<HintTierId, IconName> = {
  history: 'messagesSquare',
  examination: 'stethoscope',
  investigations: 'flaskConical',
  direction: 'compass',
  thinking: 'brain',
};

interface Props {
  attempt: Attempt;
  closeLabel: string;
  onClose(): void;
}

export function HintSheet({ attempt, closeLabel, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const take = useTakeHint(attempt.id);
  const left = hintPointsLeft(attempt);
  const pool = attempt.case.hintPool;
  // What each tier can still offer depends on all that has happened since the attempt was loaded.
  useEffect(() => refreshAttempt(attempt.id), [attempt.id]);

  const points = (
    <View style={layout.tightRow}>
      {Array.from({ length: pool }, (_, index) => (
        <View key={index} style={[styles.point, index < left && styles.unspent]} />
      ))}
      <Text variant="caption" weight="600" aria-live="polite" style={styles.pointsLeft}>
        {t('hints.left', { left, pool })}
      </Text>
    </View>
  );

  return (
    <Sheet
      title={t('hints.title')}
      message={t('hints.promise')}
      aside={points}
      closeLabel={closeLabel}
      onClose={onClose}
    >
      {attempt.hintOffers.map((offer) => {
        const mine = take.variables === offer.id;
        return (
          <Tier
            key={offer.id}
            offer={offer}
            taken={attempt.hints.filter(({ hintId }) => hintId === offer.id)}
            busy={mine && take.isPending}
            error={mine ? take.error : null}
            onReveal={() => take.isPending || take.mutate(offer.id, { onSuccess: haptics.choice })}
          />
        );
      })}
    </Sheet>
  );
}

interface TierProps {
  offer: HintOffer;
  taken: TakenHint[];
  busy: boolean;
  error: unknown;
  onReveal(): void;
}

function Tier({ offer, taken, busy, error, onReveal }: TierProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const used = taken.length > 0;
  const cost = t('hints.cost', { count: offer.cost });
  const reason = offer.unavailable
    ? t(`hints.${offer.unavailable}`)
    : online
      ? null
      : t('offline.needed');
  const dimmed = reason !== null && !used;
  return (
    <View
      role="group"
      aria-label={offer.name}
      style={[styles.tier, used && styles.used, dimmed && styles.dimmed]}
    >
      <View style={[layout.row, styles.tierHead]}>
        <IconTile
          name={dimmed ? 'lock' : ICONS[offer.id]}
          tone={used ? 'accent' : dimmed ? 'secondary' : 'warning'}
          solid={used}
        />
        <View style={layout.fill}>
          <Text weight="600" color={dimmed ? 'secondary' : 'text'}>
            {offer.name}
          </Text>
          <View style={layout.tightRow}>
            <Text variant="caption" color="secondary">
              {cost}
            </Text>
            {used && <Icon name="check" size={14} color="accent" />}
            {used && (
              <Text variant="caption" weight="600" color="accent">
                {t('hints.used')}
              </Text>
            )}
          </View>
        </View>
        {reason === null ? (
          <Button
            compact
            label={t('hints.reveal')}
            aria-label={t('hints.revealLabel', { name: offer.name, cost })}
            busy={busy}
            onPress={onReveal}
          />
        ) : (
          <Text
            role="button"
            aria-disabled
            aria-label={`${offer.name}, ${cost}: ${reason}`}
            variant="caption"
            color="secondary"
            align="right"
            style={styles.reason}
          >
            {reason}
          </Text>
        )}
      </View>
      {taken.map(({ position, text }) => (
        <Text key={position} role="status">
          {text}
        </Text>
      ))}
      <FailureNotice error={error} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  point: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  unspent: { borderColor: colors.hintPoint, backgroundColor: colors.hintPoint },
  pointsLeft: { marginLeft: space.xs },
  tier: {
    gap: 10,
    padding: space.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tierHead: { gap: space.md },
  used: { borderColor: colors.brand, backgroundColor: colors.accentTint },
  dimmed: { borderColor: colors.divider, backgroundColor: colors.page },
  reason: { maxWidth: 84 },
}));
