import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PatientCard } from '../../components/attempt/PatientCard';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Card';
import { Loaded } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { DifficultyBars, difficultyName } from '../../components/library/Difficulty';
import { FailureNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layout, space } from '../../constants/theme';
import { STEP_SCREENS, type ScreenProps } from '../../navigation/routes';
import { useStartAttempt } from '../../store/attemptActions';
import { queries } from '../../store/queries';

export function BriefingScreen({ navigation, route }: ScreenProps<'Briefing'>): ReactElement {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const query = useQuery(queries.briefing(caseId));
  const summary = useQuery(queries.library).data?.cases.find(({ id }) => id === caseId);
  const start = useStartAttempt(caseId);

  function begin(): void {
    start.mutate(
      {},
      { onSuccess: ({ id, step }) => navigation.replace(STEP_SCREENS[step], { attemptId: id }) },
    );
  }

  return (
    <Screen header={<Header title={t('briefing.title')} />}>
      <Loaded query={query}>
        {(briefing) => (
          <>
            <Body>
              <View style={[layout.stack, styles.heading]}>
                <View style={layout.wrap}>
                  <Badge tone="accent" label={briefing.specialty} />
                  <View style={layout.tightRow}>
                    <DifficultyBars difficulty={briefing.difficulty} />
                    <Text variant="small" weight="500" color="secondary">
                      {difficultyName(briefing.difficulty)}
                    </Text>
                  </View>
                </View>
                <Text variant="headline" heading={2}>
                  {briefing.title}
                </Text>
              </View>
              <PatientCard briefing={briefing} />
              <Panel style={styles.rules}>
                <Row
                  icon="listChecks"
                  title={t('briefing.findings', { count: briefing.findingCount })}
                  subtitle={t('briefing.findingsHelp')}
                />
                <Row
                  icon="lightbulb"
                  tone="warning"
                  title={t('briefing.hintPoints', { count: briefing.hintPool })}
                  subtitle={t('briefing.hintsHelp')}
                />
              </Panel>
            </Body>
            <Footer>
              <FailureNotice error={start.error} />
              <Text variant="small" color="secondary" align="center">
                {t('briefing.fictional')}
              </Text>
              {summary?.locked && !summary.inProgress ? (
                <Button
                  icon="lockOpen"
                  label={t('briefing.unlock')}
                  onPress={() => navigation.navigate('Paywall')}
                />
              ) : (
                <Button
                  label={t(summary?.inProgress ? 'briefing.resume' : 'briefing.start')}
                  busy={start.isPending}
                  onPress={begin}
                />
              )}
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, paddingBottom: space.md },
  rules: { marginTop: space.md },
});
