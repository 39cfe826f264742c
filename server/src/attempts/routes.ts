import {
  Attempt,
  Decision,
  Done,
  Exam,
  ExamBody,
  MessageBody,
  Order,
  OrderBody,
  ProgressBody,
  StartBody,
  TurnReply,
} from '@bedside/contract';
import { CALLS_MODEL, DONE, IdParams as params, type Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { askPatient, examine, orderTests, type Owned } from './actions.ts';
import { commitDecision, saveProgress } from './decision.ts';
import { presentAttempt } from './present.ts';
import { ownAttempt } from './queries.ts';
import { startAttempt } from './start.ts';

const owned = (request: { user: { id: string }; params: { id: string } }): Owned => ({
  userId: request.user.id,
  attemptId: request.params.id,
});

export function attemptRoutes(api: Api, services: Services): void {
  api.post(
    '/cases/:id/attempts',
    { schema: { params, body: StartBody.nullish(), response: { 200: Attempt } } },
    async ({ user, params: { id }, body }) =>
      presentAttempt(services, await startAttempt(services, user, id, body ?? {})),
  );

  api.get(
    '/attempts/:id',
    { schema: { params, response: { 200: Attempt } } },
    async ({ user, params: { id } }) =>
      presentAttempt(services, await ownAttempt(services.db, user.id, id)),
  );

  api.patch(
    '/attempts/:id',
    { schema: { params, body: ProgressBody, response: { 200: Done } } },
    async (request) => {
      await saveProgress(services, owned(request), request.body);
      return DONE;
    },
  );

  api.post(
    '/attempts/:id/messages',
    { config: CALLS_MODEL, schema: { params, body: MessageBody, response: { 200: TurnReply } } },
    (request) => askPatient(services, owned(request), request.body),
  );

  api.post(
    '/attempts/:id/exams',
    { schema: { params, body: ExamBody, response: { 200: Exam } } },
    (request) => examine(services, owned(request), request.body.systemId),
  );

  api.post(
    '/attempts/:id/orders',
    { schema: { params, body: OrderBody, response: { 200: Order } } },
    (request) => orderTests(services, owned(request), request.body),
  );

  api.post(
    '/attempts/:id/decision',
    { config: CALLS_MODEL, schema: { params, body: Decision, response: { 200: Attempt } } },
    async (request) =>
      presentAttempt(services, await commitDecision(services, owned(request), request.body)),
  );
}
