import type { Attempt, Decision, Library, Scorecard, Session, User } from '@bedside/contract';
import { expect, type APIRequestContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export const newEmail = (): string => `${randomUUID()}@example.org`;

export interface Play {
  questions?: string[];
  hints?: string[];
  systems?: string[];
  tests?: string[];
  decision?: Decision;
}

/** A learner who acts through the API, to set the scene for what a test does in the browser. */
export class Learner {
  private constructor(
    private readonly request: APIRequestContext,
    readonly token: string,
    public user: User,
  ) {}

  static async signUp(request: APIRequestContext, email = newEmail()): Promise<Learner> {
    const response = await request.post('/api/auth/sign-up', {
      data: { email, password: PASSWORD },
    });
    await expect(response).toBeOK();
    const { token, user } = (await response.json()) as Session;
    const learner = new Learner(request, token, user);
    learner.user = await learner.post<User>('/me/disclaimer');
    return learner;
  }

  private async call<Reply>(method: string, path: string, data?: object): Promise<Reply> {
    const headers = { authorization: `Bearer ${this.token}` };
    const response = await this.request.fetch(`/api${path}`, { method, headers, data });
    await expect(response).toBeOK();
    return (await response.json()) as Reply;
  }

  get<Reply>(path: string): Promise<Reply> {
    return this.call('GET', path);
  }

  post<Reply>(path: string, data: object = {}): Promise<Reply> {
    return this.call('POST', path, data);
  }

  library(): Promise<Library> {
    return this.get('/cases');
  }

  attempt(attemptId: string): Promise<Attempt> {
    return this.get(`/attempts/${attemptId}`);
  }

  async questionsAsked(attemptId: string): Promise<string[]> {
    const { messages } = await this.attempt(attemptId);
    return messages.filter(({ role }) => role === 'learner').map(({ text }) => text);
  }

  async buyStandard(): Promise<void> {
    this.user = await this.post('/billing/purchases', {
      store: 'sandbox',
      planId: 'standard-monthly',
    });
  }

  /** Starts an attempt and plays it in the order of `Play`. With a decision, waits for the score. */
  async play(
    caseId: string,
    { questions = [], hints = [], systems = [], tests, decision }: Play = {},
  ): Promise<string> {
    const { id } = await this.post<Attempt>(`/cases/${caseId}/attempts`, { restart: true });
    const act = (action: string, data: object): Promise<unknown> =>
      this.post(`/attempts/${id}/${action}`, data);
    for (const text of questions) await act('messages', { id: randomUUID(), text });
    for (const hintId of hints) await act('hints', { hintId });
    for (const systemId of systems) await act('exams', { systemId });
    if (tests) await act('orders', { id: randomUUID(), testIds: tests });
    if (decision) {
      await act('decision', decision);
      const status = async (): Promise<string> =>
        (await this.get<Scorecard>(`/attempts/${id}/scorecard`)).status;
      await expect.poll(status, { intervals: [50, 100, 200], timeout: 30_000 }).toBe('scored');
    }
    return id;
  }

  /** Opens the app at `path` as if this learner had signed in earlier. */
  async open(page: Page, path = '/'): Promise<void> {
    await page.goto('/api/health');
    const session = { state: { user: this.user, returning: true }, version: 0 };
    await page.evaluate(
      ([token, user]) => {
        localStorage.setItem('bedside.token', token);
        localStorage.setItem('bedside.user', user);
      },
      [this.token, JSON.stringify(session)] as const,
    );
    await page.goto(path);
  }
}
