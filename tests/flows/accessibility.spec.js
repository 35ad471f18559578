import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '../support/flowTest.js';
import { takeTours } from '../support/tours.js';

const CONTROLS = '[role=button], [role=link], [role=switch], [role=tab], input';

const tooSmall = (controls) =>
  controls
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => control.ariaLabel ?? control.textContent);

takeTours(async ({ page }, name) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(found, `axe on ${name}`).toEqual([]);

  const controls = page.locator(CONTROLS).filter({ visible: true });
  expect.soft(await controls.evaluateAll(tooSmall), `touch targets on ${name}`).toEqual([]);
});
