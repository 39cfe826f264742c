import type { PlanId } from '@bedside/contract/plans';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlanPicker } from '../../components/account/PlanPicker';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { EmptyState, Loaded } from '../../components/EmptyState';
import { Gradient } from '../../components/Gradient';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { FailureNotice, Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Segmented } from '../../components/Toggles';
import { layout, radius, space, themedStyles } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { SANDBOX_BEHAVIOURS, type SandboxBehaviour } from '../../services/billing/local';
import { haptics } from '../../services/haptics';
import { useOffers, usePurchase } from '../../store/billing';
import { useUser } from '../../store/currentUser';
import { queries } from '../../store/queries';
import { showToast } from '../../utils/toast';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const server = useQuery(queries.serverInfo);
  return (
    <Screen header={<Header title={t('paywall.title')} />} offlineMessage={t('failure.offline')}>
      <Loaded query={server}>
        {({ sandboxPurchases }) => (
          <Shop isSandbox={sandboxPurchases} onGranted={navigation.goBack} />
        )}
      </Loaded>
    </Screen>
  );
}

function Shop({ isSandbox, onGranted }: { isSandbox: boolean; onGranted(): void }): ReactElement {
  const { t } = useTranslation();
  const subscribed = useUser()?.tier === 'standard';
  const [chosenPlan, setChosenPlan] = useState<PlanId>('standard-annual');
  const [behaviour, setBehaviour] = useState<SandboxBehaviour>('succeed');
  const offers = useOffers(isSandbox ? behaviour : null);
  const purchase = usePurchase(isSandbox ? behaviour : null);
  const planId = (offers.data?.find((offer) => offer.planId === chosenPlan) ?? offers.data?.[0])
    ?.planId;
  const outcome = purchase.data;
  const restoring = purchase.variables === 'restore';

  function buy(choice: PlanId | 'restore'): void {
    if (purchase.isPending) return;
    purchase.mutate(choice, {
      onSuccess({ status }) {
        if (status !== 'granted') return;
        haptics.success();
        showToast('success', t('paywall.granted'), t('paywall.grantedHelp'));
        onGranted();
      },
    });
  }

  if (subscribed && !purchase.isPending) {
    return (
      <EmptyState icon="lockOpen" title={t('paywall.already')} message={t('paywall.grantedHelp')} />
    );
  }
  return (
    <>
      <Body>
        <Benefits />
        <Loaded query={offers}>
          {(all) =>
            planId ? (
              <Section title={t('paywall.plans')}>
                <PlanPicker offers={all} value={planId} onChange={setChosenPlan} />
              </Section>
            ) : (
              <EmptyState
                icon="creditCard"
                title={t('paywall.noOffers')}
                message={t('paywall.noOffersHelp')}
              />
            )
          }
        </Loaded>
        {isSandbox ? (
          <Section title={t('paywall.sandbox')}>
            <Card>
              <Text variant="caption" color="secondary">
                {t('paywall.sandboxHelp')}
              </Text>
              <Segmented
                label={t('paywall.sandbox')}
                options={SANDBOX_BEHAVIOURS.map((value) => ({
                  value,
                  label: t(`paywall.behaviour.${value}`),
                }))}
                value={behaviour}
                onChange={setBehaviour}
              />
            </Card>
          </Section>
        ) : (
          planId && (
            <Text variant="small" color="secondary" align="center">
              {t('paywall.renewal')}
            </Text>
          )
        )}
      </Body>
      <Footer>
        <FailureNotice error={purchase.error} />
        {outcome?.status === 'failed' && (
          <Notice tone="error" message={outcome.message ?? t('paywall.failed')} />
        )}
        {outcome && outcome.status !== 'failed' && outcome.status !== 'granted' && (
          <Notice tone="warning" message={t(`paywall.${outcome.status}`)} />
        )}
        {planId && (
          <Button
            label={t('paywall.subscribe')}
            busy={purchase.isPending && !restoring}
            onPress={() => buy(planId)}
          />
        )}
        <Button
          kind="link"
          label={t('paywall.restore')}
          busy={purchase.isPending && restoring}
          onPress={() => buy('restore')}
        />
      </Footer>
    </>
  );
}

function Benefits(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useQuery(queries.library).data?.cases.length;
  const benefits = [
    count ? t('paywall.allCases', { count }) : t('paywall.allCasesUncounted'),
    t('paywall.unlimited'),
    t('paywall.compare'),
  ];
  return (
    <View style={styles.benefits}>
      <Gradient name="weekly" borderRadius={radius.dialog} />
      <Text variant="headline" color="onDark" heading={2}>
        {t('paywall.headline')}
      </Text>
      <View style={layout.stack}>
        {benefits.map((benefit) => (
          <View key={benefit} style={layout.row}>
            <Icon name="circleCheck" size={18} color="weeklyLabel" />
            <Text weight="500" color="onDark" style={layout.fill}>
              {benefit}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="onDark">
        {t('paywall.help')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  benefits: {
    gap: space.lg,
    padding: 20,
    borderRadius: radius.dialog,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.weeklyBorder,
  },
}));
