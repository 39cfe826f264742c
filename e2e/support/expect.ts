import { expect as hasty } from '@playwright/test';

/** Patient enough for a busy machine, in the scripts as well as the tests. */
export const expect = hasty.configure({ timeout: 20_000 });
