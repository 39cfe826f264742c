import type { Attempt, HintOffer, HintTierId, TakenHint } from '@bedside/contract';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, radius, space, themedStyles } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { useTakeHint } from '../../store/attemptActions';
import { refreshAttempt } from '../../store/attemptCache';
import { useOnline } from '../../store/connection';
import { hintPointsLeft } from '../../utils/attempt';
import { useDebounced } from '../../utils/useDebounced';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { IconTile, type IconName } from '../Icon';
import { FailureNotice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DOUBLE_TAP_MS = 500;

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
  const taken = attempt.hints.length;
  // The second half of a double tap must not buy a second hint.
  const justRevealed = useDebounced(taken, DOUBLE_TAP_MS) !== taken;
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
      rewindOn={taken}
      onClose={onClose}
    >
      <View aria-live="polite" style={layout.stack}>
        {[...attempt.hints].reverse().map((hint) => (
          <Taken key={hint.position} hint={hint} />
        ))}
      </View>
      {attempt.hintOffers.map((offer) => {
        const mine = take.variables === offer.id;
        return (
          <Tier
            key={offer.id}
            offer={offer}
            busy={mine && take.isPending}
            held={justRevealed || (!mine && take.isPending)}
            error={mine ? take.error : null}
            onReveal={() => take.mutate(offer.id, { onSuccess: haptics.choice })}
          />
        );
      })}
    </Sheet>
  );
}

interface HeadProps {
  name: string;
  cost: number;
  tile: ReactElement;
  dimmed?: boolean;
  children: ReactNode;
}

function Head({ name, cost, tile, dimmed, children }: HeadProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, useStyles().head]}>
      {tile}
      <View style={layout.fill}>
        <Text weight="600" color={dimmed ? 'secondary' : 'text'}>
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {t('hints.cost', { count: cost })}
        </Text>
      </View>
      {children}
    </View>
  );
}

function Taken({ hint }: { hint: TakenHint }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.tier, styles.used]}>
      <Head name={hint.name} cost={hint.cost} tile={<IconTile solid name={ICONS[hint.hintId]} />}>
        <Badge tone="accent" icon="check" label={t('hints.used')} />
      </Head>
      <Text selectable>{hint.text}</Text>
    </View>
  );
}

interface TierProps {
  offer: HintOffer;
  busy: boolean;
  held: boolean;
  error: unknown;
  onReveal(): void;
}

function Tier({
  offer: { id, name, cost, unavailable },
  busy,
  held,
  error,
  onReveal,
}: TierProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const price = t('hints.cost', { count: cost });
  const reason = unavailable ? t(`hints.${unavailable}`) : online ? null : t('offline.needed');

  if (reason !== null) {
    return (
      <Touchable
        disabled
        aria-label={`${name}, ${price}: ${reason}`}
        style={[styles.tier, styles.dimmed]}
      >
        <Head dimmed name={name} cost={cost} tile={<IconTile name="lock" tone="secondary" />}>
          <Text variant="caption" color="secondary" align="right" style={styles.reason}>
            {reason}
          </Text>
        </Head>
      </Touchable>
    );
  }
  return (
    <View style={styles.tier}>
      <Head name={name} cost={cost} tile={<IconTile name={ICONS[id]} tone="warning" />}>
        <Button
          compact
          label={t('hints.reveal')}
          aria-label={t('hints.revealLabel', { name, cost: price })}
          busy={busy}
          disabled={held}
          onPress={onReveal}
        />
      </Head>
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
  head: { gap: space.md },
  used: { borderColor: colors.brand, backgroundColor: colors.accentTint },
  dimmed: { borderColor: colors.divider, backgroundColor: colors.page },
  reason: { maxWidth: 84 },
}));
