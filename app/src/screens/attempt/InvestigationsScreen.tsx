import type { Attempt, Catalogue, TestCategory } from '@bedside/contract';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { OpenAttempt, StepHeader, useGoToStep } from '../../components/attempt/OpenAttempt';
import { TestRow } from '../../components/attempt/TestRow';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/Card';
import { ChipRow } from '../../components/Chips';
import { Dialog } from '../../components/Dialog';
import { EmptyState, Unloaded } from '../../components/EmptyState';
import { SearchField } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { ButtonPair, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { LIST_PROPS } from '../../components/listProps';
import { layout } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { haptics } from '../../services/haptics';
import { useOrderTests } from '../../store/attemptActions';
import { keepDraft, readDrafts, useDraft } from '../../store/drafts';
import { queries } from '../../store/queries';
import { search } from '../../utils/search';

type Test = Catalogue['tests'][number];
type Shown = TestCategory | 'all';

const CATEGORIES: TestCategory[] = ['blood', 'imaging', 'bedside'];

/** Tests under their category's heading. In a search, the closest match's category comes first. */
function grouped(tests: Test[], shown: Shown, words: string): (Test | TestCategory)[] {
  const found = search(tests, words, (test) => [test.name, ...test.aliases]);
  const order = words.trim()
    ? found.map(({ category }) => category)
    : shown === 'all'
      ? CATEGORIES
      : [shown];
  return [...new Set(order)].flatMap((category) => [
    category,
    ...found.filter((test) => test.category === category),
  ]);
}

export function InvestigationsScreen({ route }: ScreenProps<'Investigations'>): ReactElement {
  return (
    <OpenAttempt attemptId={route.params.attemptId} step="investigations">
      {(attempt) => <Investigations attempt={attempt} />}
    </OpenAttempt>
  );
}

function Investigations({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoToStep(attempt.id);
  const catalogue = useQuery(queries.catalogue);
  const order = useOrderTests(attempt.id);
  const [words, setWords] = useState('');
  const [shown, setShown] = useState<Shown>('all');
  const [confirming, setConfirming] = useState<Test[]>();

  const tests = catalogue.data?.tests;
  const rows = useMemo(() => (tests ? grouped(tests, shown, words) : []), [tests, shown, words]);
  const selectedIds = useDraft(attempt.id, 'testIds');
  const selected = tests?.filter(({ id }) => selectedIds?.includes(id)) ?? [];
  const hasResults = attempt.orders.length > 0;

  const toggle = useCallback(
    (testId: string) => {
      haptics.choice();
      const { testIds = [] } = readDrafts(attempt.id);
      keepDraft(attempt.id, {
        testIds: testIds.includes(testId)
          ? testIds.filter((id) => id !== testId)
          : [...testIds, testId],
      });
    },
    [attempt.id],
  );

  function showResults(): void {
    setConfirming(undefined);
    setWords('');
    goTo('results');
  }

  return (
    <Screen
      aboveKeyboard
      header={
        <StepHeader attempt={attempt} title={t('investigations.title')} previous="consultation" />
      }
    >
      <View style={layout.gutter}>
        <SearchField
          label={t('investigations.search')}
          value={words}
          onChangeText={(typed) => {
            setWords(typed);
            setShown('all');
          }}
        />
        <ChipRow
          options={(['all', ...CATEGORIES] as const).map((value) => ({
            value,
            label: t(`investigations.category.${value}`),
          }))}
          value={shown}
          onChange={(category) => {
            setShown(category);
            setWords('');
          }}
        />
      </View>
      <FlatList
        {...LIST_PROPS}
        key={shown}
        data={rows}
        extraData={[selectedIds, attempt.orderedTestIds]}
        keyExtractor={(row) => (typeof row === 'string' ? `category-${row}` : row.id)}
        contentContainerStyle={layout.list}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel title={t(`investigations.category.${item}`)} />
          ) : (
            <TestRow
              id={item.id}
              name={item.name}
              selected={selectedIds?.includes(item.id) ?? false}
              ordered={attempt.orderedTestIds.includes(item.id)}
              onToggle={toggle}
            />
          )
        }
        ListEmptyComponent={
          tests ? (
            <EmptyState
              icon="searchX"
              title={t('investigations.noMatch')}
              message={t('investigations.noMatchHelp')}
            />
          ) : (
            <Unloaded query={catalogue} />
          )
        }
      />
      <Footer>
        <ButtonPair>
          <Button
            kind="secondary"
            label={t(hasResults ? 'investigations.results' : 'investigations.skip')}
            onPress={() => goTo(hasResults ? 'results' : 'decision')}
          />
          <Button
            label={
              selected.length > 0
                ? t('investigations.submitCount', { count: selected.length })
                : t('investigations.submit')
            }
            disabled={selected.length === 0}
            onPress={() => {
              order.reset();
              setConfirming(selected);
            }}
          />
        </ButtonPair>
      </Footer>
      {confirming && (
        <Dialog
          title={t('investigations.confirmTitle', { count: confirming.length })}
          message={t('investigations.confirmBody')}
          confirmLabel={t('investigations.confirm')}
          write={order}
          onConfirm={() =>
            order.mutate(
              confirming.map(({ id }) => id),
              { onSuccess: showResults },
            )
          }
          onCancel={() => setConfirming(undefined)}
        >
          {confirming.map(({ id, name }) => (
            <View key={id} style={layout.row}>
              <Icon name="check" size={16} color="accent" />
              <Text weight="500" style={layout.fill}>
                {name}
              </Text>
            </View>
          ))}
        </Dialog>
      )}
    </Screen>
  );
}
