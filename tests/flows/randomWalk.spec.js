// Taps and types at random from every route, at 4× CPU throttle. Any logged error fails the walk.
import { seededRandom } from '../../scripts/bench/random.js';
import { createMember } from '../support/backend.js';
import { expect, test } from '../support/flowTest.js';
import { addFavorites, addNotices } from '../support/records.js';
import { insertSamples } from '../support/samples.js';

const SEED = process.env.WALK_SEED ?? '1';
const STEPS = Number(process.env.WALK_STEPS ?? 20);
const CONTROLS =
  '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link], textarea, input:not([type=date])';
const TYPED = ['in', 'school summer', 'zzz', 'C++', '😀 Ж 数学', '=1+1\tGrant', ' '];

// Runs in the page: the middle of each control that a finger could reach now.
const reachable = (selector) =>
  [...document.querySelectorAll(selector)].flatMap((control) => {
    const box = control.getBoundingClientRect();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const name = control.ariaLabel ?? control.textContent;
    // Signing out would close the member's screens to the rest of the walk.
    const wanted = name !== 'Sign out' && control.contains(document.elementFromPoint(x, y));
    return wanted ? [{ x, y, name, takesText: control.matches('input, textarea') }] : [];
  });

async function takeStep({ page }, random) {
  const { x, y, name, takesText } = random.pick(await page.evaluate(reachable, CONTROLS)) ?? {
    x: 200,
    y: 400,
  };
  const move = random.pick([
    'tap',
    'tap',
    'tap',
    'tap',
    'tap',
    'tap twice',
    'tap twice',
    'scroll',
    'signal',
  ]);
  if (move === 'signal')
    await page.context().setOffline(await page.evaluate(() => navigator.onLine));
  else if (move === 'scroll') await page.mouse.wheel(0, random.pick([-900, 400, 1500]));
  else {
    await page.mouse.click(x, y, { clickCount: move === 'tap' ? 1 : 2 });
    if (takesText) await page.keyboard.insertText(random.pick(TYPED));
  }
  return `${move}: ${name}`;
}

async function walk(app, routes) {
  // Links lead to other people's sites.
  await app.page.addInitScript(() => (window.open = () => null));
  app.page.on('dialog', (leaving) => leaving.accept());
  await app.throttle();
  for (const [index, route] of routes.entries()) {
    const random = seededRandom(`${SEED}/${index}`);
    await app.goOnline();
    await app.open(route);
    const steps = [];
    while (steps.length < STEPS) {
      steps.push(await takeStep(app, random));
      expect(await app.text('Something went wrong').count(), `${route}: ${steps.join(' > ')}`).toBe(
        0,
      );
    }
  }
}

test.describe(`a random walk with seed ${SEED}`, () => {
  test.describe.configure({ timeout: STEPS * 20_000 });

  test('as a guest', async ({ app }) => {
    const [item] = await insertSamples();
    await walk(app, ['/', `/opportunity/${item.id}`, '/sign-in', '/privacy']);
  });

  test('as an editor with favorites and notices', async ({ app }) => {
    const items = await insertSamples();
    const editor = await createMember({ editor: true });
    await addFavorites(editor, items.slice(0, 12));
    await addNotices(editor, items.slice(4, 12));
    await addNotices(editor, items.slice(0, 2), { kind: 'deadline_soon', daysAgo: 1 });
    await app.signIn(editor);
    const [{ id }] = items;
    await walk(app, [
      '/',
      `/opportunity/${id}`,
      '/favorites',
      '/notifications',
      '/profile',
      `/editor/${id}`,
      '/editor/import',
      '/editor',
    ]);
  });
});
