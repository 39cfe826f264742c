import type { Comparison } from '@bedside/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Loaded } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { CompetencyChart } from '../../components/review/CompetencyChart';
import {
  AreaChanges,
  DiagnosesGiven,
  DifferencesTable,
  HintsTaken,
} from '../../components/review/Differences';
import { PairPicker } from '../../components/review/PairPicker';
import { LongBody, Screen } from '../../components/Screen';
import { layout } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { queries } from '../../store/queries';
import { choosePair, summarise } from '../../utils/comparison';

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const { caseId, first, second } = route.params;
  const query = useQuery(queries.comparison(caseId));

  function draw({ attempts, total }: Comparison): ReactElement {
    const pair = choosePair(attempts, first, second);
    if (!pair) {
      const [only] = attempts;
      return (
        <EmptyState
          icon="chartColumn"
          title={t(only ? 'compare.one' : 'compare.none')}
          message={only ? t('compare.oneHelp', { overall: only.overall }) : t('compare.noneHelp')}
          action={{
            label: t('compare.again'),
            onPress: () => navigation.navigate('Briefing', { caseId }),
          }}
        />
      );
    }
    const [before, after] = pair;
    const both = { before, after };
    return (
      <LongBody>
        <View style={layout.stack}>
          <PairPicker
            attempts={attempts}
            {...both}
            onChange={(one, other) => navigation.setParams({ first: one, second: other })}
          />
          <Notice tone="accent" icon="compass" message={summarise(before, after)} />
          {before.caseVersion !== after.caseVersion && (
            <Notice
              tone="warning"
              message={t('compare.versions', {
                before: before.caseVersion,
                after: after.caseVersion,
              })}
            />
          )}
          <CompetencyChart
            key={`${before.id}-${after.id}-${attempts.length}`}
            attempts={attempts}
            {...both}
          />
          {total > attempts.length && (
            <Notice message={t('compare.latestOnly', { shown: attempts.length, total })} />
          )}
        </View>
        <DifferencesTable {...both} />
        <DiagnosesGiven {...both} />
        <AreaChanges {...both} />
        <HintsTaken {...both} />
      </LongBody>
    );
  }

  return (
    <Screen header={<Header title={t('compare.title')} subtitle={query.data?.title} />}>
      <Loaded query={query}>{draw}</Loaded>
    </Screen>
  );
}
