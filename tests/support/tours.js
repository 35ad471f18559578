// A tour walks through screens and states, calling `visit(name)` at each. The "tours" project
// audits every stop for access, and the "screenshots" projects photograph it.
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './flowTest.js';

const CONTROLS = ['button', 'link', 'switch', 'tab', 'radio', 'checkbox']
  .map((role) => `[role=${role}]`)
  .concat('input')
  .join();

// WCAG exempts a link that stands in a sentence.
const tooSmall = (controls) =>
  controls
    .filter((control) => getComputedStyle(control).display !== 'inline')
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => control.ariaLabel ?? control.textContent);

async function audit(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(found, `axe on ${name}`).toEqual([]);

  const controls = page.locator(CONTROLS).filter({ visible: true });
  expect.soft(await controls.evaluateAll(tooSmall), `touch targets on ${name}`).toEqual([]);
}

const photograph = (page, name) =>
  page.screenshot({ path: `screenshots/${page.viewportSize().width}/${name}.png` });

/** Declares one test for each tour. Every stop is inspected in both themes. */
export function takeTours(tours) {
  for (const [title, tour] of Object.entries(tours)) {
    test(title, async ({ app, errors, unsetSite }, { project }) => {
      const inspect = project.name === 'tours' ? audit : photograph;
      await app.page.emulateMedia({ reducedMotion: 'reduce' });
      await tour({ app, errors, unsetSite }, async (name) => {
        for (const colorScheme of ['dark', 'light']) {
          await app.page.emulateMedia({ colorScheme });
          await app.settle();
          await inspect(app.page, `${name}-${colorScheme}`);
        }
      });
    });
  }
}
