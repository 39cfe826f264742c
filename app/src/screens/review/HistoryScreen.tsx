import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { SectionLabel } from '../../components/Card';
import { ChipRow } from '../../components/Chips';
import { EmptyState, Unloaded } from '../../components/EmptyState';
import { SearchField } from '../../components/Field';
import { TabHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { AttemptCard } from '../../components/review/AttemptCard';
import { InsightsCard } from '../../components/review/InsightsCard';
import { Screen } from '../../components/Screen';
import { SpecialtyFilter } from '../../components/SpecialtyFilter';
import { useRefresh } from '../../components/useRefresh';
import { LIST_PROPS } from '../../components/listProps';
import { layout } from '../../constants/theme';
import type { RootNavigation } from '../../navigation/routes';
import { useOnline } from '../../store/connection';
import { isAttemptSaved } from '../../store/prefetch';
import { queries, type HistoryFilter } from '../../store/queries';
import { filterSaved, withPeriods } from '../../utils/history';
import { useDebounced } from '../../utils/useDebounced';

const TYPING_PAUSE_MS = 250;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const online = useOnline();
  const [words, setWords] = useState('');
  const [specialty, setSpecialty] = useState<string>();
  const [status, setStatus] = useState<HistoryFilter['status']>('finished');
  const q = useDebounced(words.trim(), TYPING_PAUSE_MS) || undefined;

  // Offline, the saved list is searched here instead.
  const history = useInfiniteQuery({
    ...queries.history(online ? { status, specialty, q } : { status }),
    placeholderData: online ? keepPreviousData : undefined,
  });
  const { data: insights, refetch: refetchInsights } = useQuery(queries.insights);
  const { refetch } = history;
  const refreshControl = useRefresh(
    useCallback(
      (options) => Promise.all([refetch(options), refetchInsights(options)]),
      [refetch, refetchInsights],
    ),
  );

  const rows = useMemo(() => {
    const loaded = history.data?.pages.flatMap((page) => page.attempts) ?? [];
    return withPeriods(online ? loaded : filterSaved(loaded, { q, specialty }));
  }, [history.data, online, q, specialty]);

  const open = useCallback(
    (attemptId: string) => navigation.navigate('Scorecard', { attemptId }),
    [navigation],
  );

  const filtered = Boolean(q || specialty) || status === 'abandoned';

  function clearFilters(): void {
    setWords('');
    setSpecialty(undefined);
    setStatus('finished');
  }

  function emptyState(): ReactElement {
    if (!history.data) return <Unloaded query={history} />;
    return filtered ? (
      <EmptyState
        icon="searchX"
        title={t('history.noMatch')}
        message={t('history.noMatchHelp')}
        action={{ label: t('common.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="history"
        title={t('history.empty')}
        message={t('history.emptyHelp')}
        action={{
          label: t('history.openLibrary'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Library' }),
        }}
      />
    );
  }

  const subtitle = insights?.finishedAttempts
    ? t('history.cases', {
        count: insights.finishedCases,
        attempts: t('history.attempts', { count: insights.finishedAttempts }),
      })
    : undefined;

  return (
    <Screen header={<TabHeader title={t('history.title')} subtitle={subtitle} />}>
      <FlatList
        {...LIST_PROPS}
        data={rows}
        extraData={online}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        refreshControl={refreshControl}
        contentContainerStyle={layout.list}
        onEndReachedThreshold={3}
        onEndReached={() =>
          history.hasNextPage &&
          !history.isFetchingNextPage &&
          !history.isError &&
          void history.fetchNextPage()
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel title={t(`history.${item}`)} />
          ) : (
            <AttemptCard
              summary={item}
              unavailable={!online && !isAttemptSaved(item.id)}
              onOpen={open}
            />
          )
        }
        ListHeaderComponent={
          <>
            <SearchField label={t('history.search')} value={words} onChangeText={setWords} />
            <ChipRow
              options={[
                { value: 'finished', label: t('history.finished') },
                { value: 'abandoned', label: t('common.abandoned') },
              ]}
              value={status}
              onChange={setStatus}
              leading={
                <SpecialtyFilter
                  specialties={insights?.specialties ?? []}
                  value={specialty}
                  onChange={setSpecialty}
                />
              }
            />
            {insights && !filtered && <InsightsCard insights={insights} />}
          </>
        }
        ListEmptyComponent={emptyState()}
        ListFooterComponent={
          !history.hasNextPage ? null : online ? (
            <Unloaded query={{ ...history, refetch: history.fetchNextPage }} />
          ) : (
            <Notice icon="cloudOff" message={t('history.moreOffline')} />
          )
        }
      />
    </Screen>
  );
}
