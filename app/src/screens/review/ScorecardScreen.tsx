import type { Attempt } from '@bedside/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState, Loaded } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Debrief } from '../../components/review/Debrief';
import { Replay } from '../../components/review/Replay';
import { ButtonPair, Footer, Screen } from '../../components/Screen';
import { Segmented } from '../../components/Toggles';
import { space } from '../../constants/theme';
import { STEP_SCREENS, type ReviewView, type ScreenProps } from '../../navigation/routes';
import { queries } from '../../store/queries';
import { dotted } from '../../utils/format';

export function ScorecardScreen({ navigation, route }: ScreenProps<'Scorecard'>): ReactElement {
  const { t } = useTranslation();
  const { attemptId } = route.params;
  const query = useQuery(queries.attempt(attemptId));
  const attempt = query.data;
  const abandoned = attempt?.status === 'abandoned';
  const view: ReviewView =
    abandoned || route.params.view === 'transcript' ? 'transcript' : 'scorecard';

  const openStep =
    attempt?.status === 'in_progress' && !query.isFetching ? attempt.step : undefined;
  useEffect(() => {
    if (openStep) navigation.replace(STEP_SCREENS[openStep], { attemptId });
  }, [attemptId, navigation, openStep]);

  const header = (
    <Header
      title={dotted(
        t(abandoned ? 'common.abandoned' : 'scorecard.title'),
        attempt && t('common.attempt', { number: attempt.number }),
      )}
      subtitle={attempt?.case.title}
    />
  );

  return (
    <Screen header={header}>
      <Loaded query={query}>
        {(loaded) => (
          <>
            {!abandoned && (
              <View style={styles.views}>
                <Segmented
                  role="tab"
                  label={t('scorecard.views')}
                  options={[
                    { value: 'scorecard', label: t('scorecard.title') },
                    { value: 'transcript', label: t('scorecard.transcript') },
                  ]}
                  value={view}
                  onChange={(next) => navigation.setParams({ view: next })}
                />
              </View>
            )}
            {view === 'transcript' ? <Replay attempt={loaded} /> : <Marks attempt={loaded} />}
            <Footer>
              <ButtonPair>
                <Button
                  kind="secondary"
                  label={t('scorecard.backToLibrary')}
                  shortLabel={t('library.title')}
                  onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
                />
                {!abandoned && (
                  <Button
                    label={t('scorecard.compare')}
                    shortLabel={t('scorecard.compareShort')}
                    onPress={() =>
                      navigation.navigate('Compare', { caseId: loaded.caseId, second: attemptId })
                    }
                  />
                )}
              </ButtonPair>
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Marks({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(queries.scorecard(attempt.id));

  return (
    <Loaded query={query}>
      {(card) =>
        card.status === 'scored' ? (
          <Debrief attempt={attempt} card={card} />
        ) : (
          <EmptyState
            icon="hourglass"
            tone="warning"
            title={t('scorecard.pending')}
            message={t(
              card.status === 'scoring_failed' ? 'scorecard.retryingHelp' : 'scorecard.pendingHelp',
            )}
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
