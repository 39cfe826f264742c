import type { PlanId } from '@bedside/contract/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../constants/theme';
import type { Offer } from '../../services/billing/types';
import { Badge } from '../Badge';
import { ListCard } from '../Card';
import { Text } from '../Text';
import { Tick } from '../Toggles';

interface Props {
  offers: Offer[];
  value: PlanId;
  onChange(planId: PlanId): void;
}

function annualSavingPercent(offers: Offer[]): number {
  const priceOf = (planId: PlanId): number =>
    offers.find((offer) => offer.planId === planId)?.price ?? 0;
  const yearOfMonths = 12 * priceOf('standard-monthly');
  return yearOfMonths && Math.floor(100 * (1 - priceOf('standard-annual') / yearOfMonths));
}

export function PlanPicker({ offers, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const percent = annualSavingPercent(offers);
  return (
    <View role="radiogroup" aria-label={t('paywall.plans')}>
      {offers.map(({ planId, displayPrice }) => (
        <ListCard
          key={planId}
          role="radio"
          aria-checked={planId === value}
          chosen={planId === value}
          onPress={() => onChange(planId)}
        >
          <Tick round checked={planId === value} />
          <View style={[layout.fill, layout.wrap]}>
            <Text variant="cardTitle">{t(`paywall.plan.${planId}`)}</Text>
            {planId === 'standard-annual' && percent > 0 && (
              <Badge tone="success" label={t('paywall.saving', { percent })} />
            )}
          </View>
          <View>
            <Text variant="figure" align="right">
              {displayPrice}
            </Text>
            <Text variant="small" color="secondary" align="right">
              {t(`paywall.period.${planId}`)}
            </Text>
          </View>
        </ListCard>
      ))}
    </View>
  );
}
