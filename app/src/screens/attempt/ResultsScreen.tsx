import type { Attempt } from '@bedside/contract';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { OpenAttempt, StepHeader, useGoToStep } from '../../components/attempt/OpenAttempt';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { roundEntries, RoundRow } from '../../components/results/RoundRow';
import { ButtonPair, Footer, Screen } from '../../components/Screen';
import { LIST_PROPS } from '../../components/listProps';
import { layout } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';

export function ResultsScreen({ route }: ScreenProps<'Results'>): ReactElement {
  return (
    <OpenAttempt attemptId={route.params.attemptId} step="results">
      {(attempt) => <Results attempt={attempt} />}
    </OpenAttempt>
  );
}

function Results({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoToStep(attempt.id);
  const newestFirst = useMemo(
    () =>
      attempt.orders
        .map((order, index) => roundEntries(order, index + 1))
        .reverse()
        .flat(),
    [attempt.orders],
  );

  return (
    <Screen
      header={<StepHeader attempt={attempt} title={t('results.title')} previous="investigations" />}
    >
      <FlatList
        {...LIST_PROPS}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        data={newestFirst}
        contentContainerStyle={layout.list}
        renderItem={({ item }) => <RoundRow entry={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="flaskConical"
            title={t('results.empty')}
            message={t('results.emptyHelp')}
          />
        }
        ListFooterComponent={
          <Button
            kind="link"
            icon="plus"
            label={t('results.orderMore')}
            onPress={() => goTo('investigations', 'back')}
          />
        }
      />
      <Footer>
        <ButtonPair>
          <Button
            kind="secondary"
            label={t('results.consultation')}
            aria-label={t('results.consultationLabel')}
            onPress={() => goTo('consultation', 'back')}
          />
          <Button label={t('results.next')} onPress={() => goTo('decision')} />
        </ButtonPair>
      </Footer>
    </Screen>
  );
}
