// What every screen shares: the tabs, sheets, the title and the error boundary.
import { createMember, insertItems } from '../support/backend.js';
import { expect, test } from '../support/flowTest.js';
import { insertSamples } from '../support/samples.js';

const DESK = { width: 1280, height: 800 };
const boxOf = (locator) => locator.boundingBox();

test('choices open as a sheet on a phone and a dialog at a desk, and close by a tap outside or Escape', async ({
  app,
}) => {
  const [item] = await insertItems([{}]);
  await app.open(`/opportunity/${item.id}`);
  await app.press('Share');
  await expect.poll(async () => (await boxOf(app.button('Cancel'))).y).toBeGreaterThan(760);
  await app.page.getByTestId('scrim').click({ position: { x: 195, y: 100 } });
  await expect(app.page.getByRole('dialog')).toBeHidden();

  await app.page.setViewportSize(DESK);
  await app.press('Share');
  expect((await boxOf(app.button('Cancel'))).y).toBeLessThan(600);
  await app.page.keyboard.press('Escape');
  await expect(app.page.getByRole('dialog')).toBeHidden();
});

test('a sheet does not outlive the screen that the browser’s Back leaves', async ({ app }) => {
  await app.signIn(await createMember(), 'Profile');
  await app.press('Delete account');
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await app.page.goBack();
  await expect(app.page.getByRole('dialog')).toBeHidden();
});

test('at a desk the tabs are a side rail, and cards stand in two columns', async ({ app }) => {
  await insertItems([{ title: 'Left or right' }, { title: 'Right or left' }]);
  await app.page.setViewportSize(DESK);
  await app.open();
  const [feed, profile] = await Promise.all(['Feed', 'Profile'].map(app.tab).map(boxOf));
  expect(profile.x).toBe(feed.x);
  const [one, other] = await Promise.all(
    ['Left or right', 'Right or left'].map(app.card).map(boxOf),
  );
  expect(one.y).toBe(other.y);
});

test('the title shrinks as the list scrolls, and its tab leads back to the top', async ({
  app,
}) => {
  const items = await insertSamples();
  await app.open();
  const titleHeight = async () => (await boxOf(app.heading('Foothold'))).height;
  const atTop = await titleHeight();
  await app.scrollTo(app.text(items[8].title));
  await expect.poll(titleHeight).toBeLessThan(atTop * 0.7);
  await app.openTab('Feed');
  await expect(app.text(items[0].title)).toBeInViewport();
  await expect.poll(titleHeight).toBe(atTop);
});

test('the keyboard goes through a recycled list in the order on screen', async ({ app }) => {
  const items = await insertSamples();
  await app.open();
  await app.saveHeart(items[0].title).focus();
  for (const { title } of items.slice(1, 18)) {
    await expect(app.saveHeart(title)).toBeAttached();
    await app.page.keyboard.press('Tab');
    await app.page.keyboard.press('Tab');
    await expect(app.saveHeart(title)).toBeFocused();
  }
  await app.page.keyboard.press('ArrowUp');
  await expect(app.saveHeart(items[16].title)).toBeFocused();
});

test('a screen whose script did not arrive offers Retry, and the Feed goes on', async ({ app }) => {
  await insertItems([{ title: 'Math Camp' }]);
  await app.page.route(/laterScreens/, (route) => route.abort());
  await app.open();
  await app.lists(['Math Camp']);
  await app.openCard('Math Camp');
  await expect(app.button('Retry')).toBeVisible();
  await app.page.unroute(/laterScreens/);
  await app.press('Retry');
  await expect(app.button('Share')).toBeVisible();
});

test('a screen that throws takes down only itself', async ({ app, errors }) => {
  await insertItems([{ title: 'Math Camp' }]);
  await app.open();
  await app.crashFeed();
  await app.openTab('Favorites');
  await expect(app.button('Sign in')).toBeVisible();
  await app.openTab('Feed');
  await app.press('Try again');
  await app.lists(['Math Camp']);
  expect(errors.splice(0)).not.toEqual([]);
});
