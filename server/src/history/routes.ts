import { Comparison, HistoryPage, HistoryQuery, Insights, Scorecard } from '@bedside/contract';
import { notFound } from '../errors.ts';
import { IdParams, type Api } from '../http/api.ts';
import { findCase } from '../library/queries.ts';
import type { Services } from '../services.ts';
import { mostMissedTopics, RECENT_ATTEMPTS, trendsOf } from './insights.ts';
import { countScored, historyPage, historyTotals, latestScored } from './queries.ts';
import { scorecardOf } from './scorecard.ts';

const MAX_COMPARED = 100;

export function historyRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/attempts',
    { schema: { querystring: HistoryQuery, response: { 200: HistoryPage } } },
    ({ user, query }) => historyPage(db, user.id, query),
  );

  api.get(
    '/attempts/:id/scorecard',
    { schema: { params: IdParams, response: { 200: Scorecard } } },
    ({ user, params }) => scorecardOf(services, user.id, params.id),
  );

  api.get('/insights', { schema: { response: { 200: Insights } } }, async ({ user }) => {
    const [totals, recent] = await Promise.all([
      historyTotals(db, user.id),
      latestScored(db, user.id, RECENT_ATTEMPTS),
    ]);
    return { ...totals, trends: trendsOf(recent), missedTopics: mostMissedTopics(recent) };
  });

  api.get(
    '/cases/:id/comparison',
    { schema: { params: IdParams, response: { 200: Comparison } } },
    async ({ user, params }) => {
      const listed = await findCase(db, params.id);
      if (!listed) throw notFound('case');
      const [total, latest] = await Promise.all([
        countScored(db, user.id, listed.id),
        latestScored(db, user.id, MAX_COMPARED, listed.id),
      ]);
      return { title: listed.title, total, attempts: latest.map(({ digest }) => digest).reverse() };
    },
  );
}
