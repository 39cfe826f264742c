import type {
  Attempt,
  Decision,
  Done,
  Exam,
  ExamBody,
  HintBody,
  HintReply,
  MessageBody,
  Order,
  OrderBody,
  ProgressBody,
  StartBody,
  TurnReply,
} from '@bedside/contract';
import { call } from './api';
import { casePath } from './cases';

export const attemptPath = (attemptId: string): string =>
  `/attempts/${encodeURIComponent(attemptId)}`;

export const startAttempt = (caseId: string, data: StartBody): Promise<Attempt> =>
  call('POST', `${casePath(caseId)}/attempts`, { data });

export const getAttempt = (attemptId: string): Promise<Attempt> =>
  call('GET', attemptPath(attemptId));

export const sendMessage = (attemptId: string, data: MessageBody): Promise<TurnReply> =>
  call('POST', `${attemptPath(attemptId)}/messages`, { data });

export const examine = (attemptId: string, data: ExamBody): Promise<Exam> =>
  call('POST', `${attemptPath(attemptId)}/exams`, { data });

export const orderTests = (attemptId: string, data: OrderBody): Promise<Order> =>
  call('POST', `${attemptPath(attemptId)}/orders`, { data });

export const takeHint = (attemptId: string, data: HintBody): Promise<HintReply> =>
  call('POST', `${attemptPath(attemptId)}/hints`, { data });

export const saveProgress = (attemptId: string, data: ProgressBody): Promise<Done> =>
  call('PATCH', attemptPath(attemptId), { data });

export const commitDecision = (attemptId: string, data: Decision): Promise<Attempt> =>
  call('POST', `${attemptPath(attemptId)}/decision`, { data });
