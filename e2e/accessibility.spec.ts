import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/test.ts';
import { tour } from './support/tour.ts';

const CONTROLS = ['button', 'checkbox', 'radio', 'switch', 'tab']
  .map((role) => `[role=${role}]:not([aria-disabled])`)
  .join();

/** Controls on show that are under 44 points either way. */
const smallTargets = (page) =>
  page
    .locator(CONTROLS)
    .evaluateAll((controls) =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map((control) => control.ariaLabel ?? control.textContent),
    );

// One pass is wide, since axe takes a screen that fills the window for a modal and checks it less.
for (const [colorScheme, viewport] of [
  ['light', { width: 1280, height: 800 }],
  ['dark', { width: 320, height: 640 }],
]) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme, viewport });

    test('every screen passes axe, and has thumb-sized controls', async ({
      app,
      page,
      learner,
    }) => {
      test.slow();
      await tour(app, learner, async (name) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const faults = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
        );
        expect.soft(faults, name).toEqual([]);
        expect.soft(await smallTargets(page), name).toEqual([]);
      });
    });
  });
}
