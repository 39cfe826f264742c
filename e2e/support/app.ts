import type { Locator, Page } from '@playwright/test';
import { expect } from './expect.ts';
import { PASSWORD } from './learner.ts';

type Name = string | RegExp;

/** The app as a learner meets it. Roles are used throughout, since they skip screens out of view. */
export class App {
  constructor(readonly page: Page) {}

  button(name: Name, within: Locator | Page = this.page): Locator {
    return within.getByRole('button', { name, exact: true });
  }

  /** A case or an attempt in a list, whose name begins with its title. */
  card(title: string): Locator {
    return this.button(new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,| ·)`));
  }

  tab(name: string): Locator {
    return this.page.getByRole('tab', { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  group(name: string, within: Locator | Page = this.page): Locator {
    return within.getByRole('group', { name, exact: true });
  }

  dialog(name: Name): Locator {
    return this.page.getByRole('dialog', { name });
  }

  get screen(): Locator {
    return this.page.getByRole('main');
  }

  get log(): Locator {
    return this.page.getByRole('log');
  }

  async expectScreen(title: Name): Promise<void> {
    await expect(this.page.getByRole('heading', { level: 1, name: title })).toBeVisible();
  }

  async search(words: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(words);
  }

  async enterCredentials(email: string, password = PASSWORD): Promise<void> {
    await this.field('Email').fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
  }

  async signUp(email: string): Promise<void> {
    await this.enterCredentials(email);
    await this.page.getByRole('checkbox', { name: 'I understand and accept this' }).click();
    await this.button('Create account').click();
  }

  async signIn(email: string, password = PASSWORD): Promise<void> {
    await this.tab('I have an account').click();
    await this.enterCredentials(email, password);
    await this.button('Sign in').click();
  }

  async type(question: string): Promise<void> {
    await this.field('Your question').fill(question);
    await this.field('Your question').press('Enter');
  }

  /** Asks, and resolves to the patient's reply once it is on the screen. */
  async ask(question: string): Promise<string> {
    const answered = this.page.waitForResponse('**/api/attempts/*/messages');
    await this.type(question);
    const { reply } = (await (await answered).json()) as { reply: string };
    await expect(this.log).toContainText(reply);
    return reply;
  }

  async order(...tests: string[]): Promise<void> {
    for (const name of tests) {
      await this.search(name);
      await this.page.getByRole('checkbox', { name }).first().click();
    }
    await this.button(/^Submit orders/).click();
    await this.button('Order').click();
    await this.expectScreen('Results');
  }

  async commit(diagnosis: string, plan: string): Promise<void> {
    await this.field('Primary diagnosis').fill(diagnosis);
    await this.field('Management plan').fill(plan);
    await this.button('Commit').click();
    await this.button('Commit', this.dialog('Commit your decision?')).click();
  }

  /** Scrolls the list in view until it has drawn `target`. */
  async scrollTo(target: Locator): Promise<void> {
    await this.page.mouse.move(195, 450);
    await expect(async () => {
      if ((await target.count()) === 0) await this.page.mouse.wheel(0, 600);
      await expect(target).toBeAttached({ timeout: 150 });
    }).toPass({ intervals: [0], timeout: 45_000 });
    await target.scrollIntoViewIfNeeded();
  }

  /** Waits for the device's cache to hold a reply, named by its query key. */
  async expectSaved(...queryKey: string[]): Promise<void> {
    const keys = (): Promise<string[]> => this.page.evaluate(() => Object.keys(localStorage));
    await expect.poll(keys).toContain(`bedside.cache.${JSON.stringify(queryKey)}`);
  }
}
