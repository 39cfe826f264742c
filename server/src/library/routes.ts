import {
  CaseDetail,
  Catalogue,
  DiagnosisQuery,
  DiagnosisSuggestions,
  Library,
  weekStart,
  type CaseSummary,
} from '@bedside/contract';
import { tierOf } from '../accounts/user.ts';
import { latestAttempt } from '../attempts/queries.ts';
import { EXAMINATIONS } from '../catalogue/examinations.ts';
import { TESTS } from '../catalogue/tests.ts';
import { notFound } from '../errors.ts';
import { HINT_TIERS } from '../hints/tiers.ts';
import { IdParams, type Api } from '../http/api.ts';
import { suggestDiagnoses } from '../marking/diagnosis/suggestions.ts';
import type { Services } from '../services.ts';
import { lockOn } from './access.ts';
import { briefingOf } from './briefing.ts';
import { findCase, listCases, recentAttempts, type RecentAttempt } from './queries.ts';
import { isLocked } from './rules.ts';
import { weeklyCaseId } from './weekly.ts';

const CATALOGUE = Catalogue.parse({
  examSystems: [...EXAMINATIONS.values()],
  tests: [...TESTS.values()],
});

function progressOf(
  recent: RecentAttempt[],
): Pick<CaseSummary, 'status' | 'inProgress' | 'lastAttempt'> {
  const open = recent.find(({ status }) => status === 'in_progress');
  const last = recent.find((attempt) => attempt !== open);
  return {
    status: open ? 'in_progress' : last?.completed ? 'completed' : 'new',
    inProgress: open
      ? {
          attemptId: open.id,
          uncovered: open.uncoveredFindingIds.length,
          findingCount: open.findingCount,
        }
      : null,
    lastAttempt: last ? { id: last.id, abandoned: last.status === 'abandoned' } : null,
  };
}

export function libraryRoutes(api: Api, services: Services): void {
  const { db, now, readCase } = services;

  api.get('/cases', { schema: { response: { 200: Library } } }, async ({ user }) => {
    const moment = now();
    const [listed, recent, weeklyId] = await Promise.all([
      listCases(db),
      recentAttempts(db, user.id),
      weeklyCaseId(db, moment),
    ]);
    return {
      cases: listed
        .map((entry) => ({
          ...entry,
          locked: isLocked(entry, tierOf(user, moment), weeklyId),
          ...progressOf(recent.filter(({ caseId }) => caseId === entry.id)),
        }))
        .filter(({ withdrawn, inProgress }) => !withdrawn || inProgress),
      weekly: weeklyId ? { caseId: weeklyId, endsAt: weekStart(moment, 1).toISOString() } : null,
    };
  });

  api.get(
    '/cases/:id',
    { schema: { params: IdParams, response: { 200: CaseDetail } } },
    async ({ user, params }) => {
      const listed = await findCase(db, params.id);
      if (!listed) throw notFound('case');
      const lock = await lockOn(services, user, listed);
      if (lock && !(await latestAttempt(db, user.id, listed.id))) throw lock;
      const record = await readCase({ caseId: listed.id, caseVersion: listed.version });
      return { ...briefingOf(record, listed.version), ...CATALOGUE, hints: HINT_TIERS };
    },
  );

  api.get('/catalogue', { schema: { response: { 200: Catalogue } } }, async () => CATALOGUE);

  api.get(
    '/diagnoses',
    { schema: { querystring: DiagnosisQuery, response: { 200: DiagnosisSuggestions } } },
    async ({ query }) => ({ diagnoses: suggestDiagnoses(query.q) }),
  );
}
