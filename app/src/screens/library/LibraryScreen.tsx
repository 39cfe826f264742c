import type { CaseSummary } from '@bedside/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { SectionLabel } from '../../components/Card';
import { ChipRow } from '../../components/Chips';
import { EmptyState, Unloaded } from '../../components/EmptyState';
import { SearchField } from '../../components/Field';
import { TabHeader } from '../../components/Header';
import { CaseCard } from '../../components/library/CaseCard';
import { CaseSheet } from '../../components/library/CaseSheet';
import { WeeklyCard } from '../../components/library/WeeklyCard';
import { LIST_PROPS } from '../../components/listProps';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SpecialtyFilter } from '../../components/SpecialtyFilter';
import { useRefresh } from '../../components/useRefresh';
import { useTopFirst } from '../../components/useTopFirst';
import { layout } from '../../constants/theme';
import type { RootNavigation } from '../../navigation/routes';
import { useOnline } from '../../store/connection';
import { useUser } from '../../store/currentUser';
import { isCaseSaved } from '../../store/prefetch';
import { queries } from '../../store/queries';
import { filterCases, specialtiesOf, type StatusFilter } from '../../utils/library';

const STATUSES: StatusFilter[] = ['all', 'new', 'in_progress', 'completed'];

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const library = useQuery(queries.library);
  const refreshControl = useRefresh(library.refetch);
  const free = useUser()?.tier === 'free';
  const online = useOnline();
  const [words, setWords] = useState('');
  const [specialty, setSpecialty] = useState<string>();
  const [status, setStatus] = useState<StatusFilter>('all');
  const [sheetCaseId, setSheetCaseId] = useState<string>();

  const { cases, weekly } = library.data ?? {};
  const filter = useDeferredValue(
    useMemo(() => ({ words, specialty, status }), [words, specialty, status]),
  );
  const shown = useMemo(() => filterCases(cases ?? [], filter), [cases, filter]);
  const rows = useTopFirst(shown, filter.words);
  const weeklyCase = cases?.find(({ id }) => id === weekly?.caseId);
  const sheetCase = cases?.find(({ id }) => id === sheetCaseId);

  const open = useCallback(
    ({ id, locked, inProgress, lastAttempt }: CaseSummary) => {
      if (locked && !inProgress) navigation.navigate('Paywall');
      else if (inProgress || lastAttempt) setSheetCaseId(id);
      else navigation.navigate('Briefing', { caseId: id });
    },
    [navigation],
  );

  function clearFilters(): void {
    setWords('');
    setSpecialty(undefined);
    setStatus('all');
  }

  const header = (
    <TabHeader title={t('library.title')}>
      {free && cases && (
        <Pill
          icon="lockOpen"
          label={t('library.unlockAll', { count: cases.length })}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {cases ? (
        <FlatList
          {...LIST_PROPS}
          data={rows}
          extraData={online}
          refreshControl={refreshControl}
          contentContainerStyle={layout.list}
          renderItem={({ item }) => (
            <CaseCard summary={item} unavailable={!online && !isCaseSaved(item)} onOpen={open} />
          )}
          ListHeaderComponent={
            <>
              {/* A search takes the card's place, which keeps its results above the keyboard. */}
              {weekly && weeklyCase && words === '' && (
                <WeeklyCard summary={weeklyCase} endsAt={weekly.endsAt} free={free} onOpen={open} />
              )}
              <SearchField label={t('library.search')} value={words} onChangeText={setWords} />
              <ChipRow
                options={STATUSES.map((value) => ({ value, label: t(`library.status.${value}`) }))}
                value={status}
                onChange={setStatus}
                leading={
                  <SpecialtyFilter
                    specialties={specialtiesOf(cases)}
                    value={specialty}
                    onChange={setSpecialty}
                  />
                }
              />
              <SectionLabel
                title={t(shown.length === cases.length ? 'library.allCases' : 'library.matching')}
                aside={String(shown.length)}
              />
            </>
          }
          ListEmptyComponent={
            cases.length === 0 ? (
              <EmptyState
                icon="libraryBig"
                title={t('library.empty')}
                message={t('library.emptyHelp')}
              />
            ) : (
              <EmptyState
                icon="searchX"
                title={t('library.noMatch')}
                message={t('library.noMatchHelp')}
                action={{ label: t('common.clearFilters'), onPress: clearFilters }}
              />
            )
          }
        />
      ) : (
        <Unloaded query={library} />
      )}
      {sheetCase && <CaseSheet summary={sheetCase} onClose={() => setSheetCaseId(undefined)} />}
    </Screen>
  );
}
