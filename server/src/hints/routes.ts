import { randomUUID } from 'node:crypto';
import { HintBody, HintReply } from '@bedside/contract';
import { recordEvent } from '../attempts/record.ts';
import { withToldAnswers } from '../attempts/work.ts';
import { notFound, Refusal } from '../errors.ts';
import { IdParams, type Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { hintOffers, nextHintLine } from './rules.ts';
import { HINT_TIERS } from './tiers.ts';

export function hintRoutes(api: Api, services: Services): void {
  api.post(
    '/attempts/:id/hints',
    { schema: { params: IdParams, body: HintBody, response: { 200: HintReply } } },
    async ({ user, params, body }) => {
      const tier = HINT_TIERS.find(({ id }) => id === body.hintId);
      if (!tier) throw notFound('hint');
      const { event, attempt, record } = await recordEvent(services, {
        userId: user.id,
        attemptId: params.id,
        kind: 'hint',
        requestId: body.id ?? randomUUID(),
        isSameRequest: ({ hintId }) => hintId === tier.id,
        decide(attempt, record) {
          const hintPointsUsed = attempt.hintPointsUsed + tier.cost;
          if (hintPointsUsed > record.hintPool) {
            throw new Refusal(409, 'not_enough_points', 'You do not have enough hint points left.');
          }
          const line = nextHintLine(record, withToldAnswers(attempt), tier.id);
          if (!line)
            throw new Refusal(409, 'nothing_new', 'That hint has nothing new to tell you.');
          const { id: hintId, name, cost } = tier;
          return {
            payload: { hintId, name, cost, text: line.text, target: line.target },
            changes: { hintPointsUsed, takenHintLines: [...attempt.takenHintLines, line.key] },
          };
        },
      });
      const offers = hintOffers(record, withToldAnswers(attempt));
      return { ...event, hintPointsUsed: attempt.hintPointsUsed, hintOffers: offers };
    },
  );
}
