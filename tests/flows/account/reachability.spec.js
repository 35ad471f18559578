import { createMember, insertItem, instance } from '../../support/backend.js';
import { fillNewItem } from '../../support/editor/editorForm.js';
import { expect, test } from '../../support/flowTest.js';
import { favoriteIds } from '../../support/records.js';
import { answerCalls, expectSignedIn, opensAccount } from './helpers.js';

const BY_ITSELF = { timeout: 20_000 };

test('on dead Wi-Fi the app is offline, and recovers with no tap and no network event', async ({
  app,
}) => {
  const item = await insertItem();
  const mend = await app.hangCalls();
  await app.open();
  await app.sees('Offline');
  await expect(app.button('Retry')).toBeVisible();
  await mend();
  await expect(app.card(item.title)).toBeVisible(BY_ITSELF);
  await expect(app.text('Offline')).toBeHidden();
});

for (const [kind, reply] of Object.entries({
  HTML: { contentType: 'text/html', body: '<h1>Welcome to the library’s Wi-Fi</h1>' },
  JSON: { json: { status: 'Please log in' } },
})) {
  test(`a portal that answers 200 with its own ${kind} counts as offline`, async ({
    app,
    page,
  }) => {
    const [member, item] = await Promise.all([createMember(), insertItem()]);
    await app.signIn(member);
    const mend = await answerCalls(app, '', reply);
    const calls = app.watchCalls('/rpc/');
    await app.saveHeart(item.title).click();
    await app.sees('Offline');

    await app.openTab('Profile');
    await app.press('Delete account');
    await app.fill({ 'Type DELETE to confirm': 'DELETE' });
    await app.inDialog('Delete account').click();
    await expect(page.getByText(/Couldn’t reach Foothold/)).toBeVisible();
    await app.inDialog('Cancel').click();
    expect(calls.length).toBeLessThan(20);

    await mend();
    await expect.poll(() => favoriteIds(member), BY_ITSELF).toEqual([item.id]);
    await expect(app.text('Offline')).toBeHidden();
    await expectSignedIn(app, member.email);
    expect(await opensAccount(instance, member)).toBe(true);
  });
}

test('a portal’s answer to Publish is a connection failure, and keeps the form', async ({
  app,
  page,
}) => {
  await app.signIn(await createMember({ editor: true }), 'Editor');
  await fillNewItem(app);
  await answerCalls(app, '/functions/', { json: { status: 'Please log in' } });
  await app.press('Publish');
  await expect(page.getByText(/Couldn’t reach Foothold/)).toBeVisible();
  await expect(app.field('Title')).toHaveValue('Travel Grant');
});

test('a portal’s empty list or null is not taken for “no items” or “deleted”', async ({ app }) => {
  const item = await insertItem();
  await app.open();
  await app.lists([item.title]);
  await answerCalls(app, '', { json: [] });
  await app.foreground();
  await app.sees('Offline');
  await answerCalls(app, '', { contentType: 'application/json', body: 'null' });
  await Promise.all([app.page.waitForResponse(/get_opportunity/), app.openCard(item.title)]);
  await app.sees(item.description);
  await app.press('Back');
  await app.lists([item.title]);
});

test('behind a gateway that drops the data API’s headers, empty and full replies count', async ({
  app,
}) => {
  await app.intercept('/rest/', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ status: response.status(), body: await response.body() });
  });
  await app.open();
  await app.sees('No opportunities yet');
  const item = await insertItem();
  await app.foreground();
  await app.lists([item.title]);
  await expect(app.text('Offline')).toBeHidden();
});

test('one failing call is not “offline”, and is repeated by itself, but not at once', async ({
  app,
  page,
}) => {
  const item = await insertItem();
  await page.clock.install();
  const mend = await answerCalls(app, 'feed_page', { status: 504 });
  await Promise.all([page.waitForResponse(/rpc\/ping/), app.open()]);
  await expect(app.button('Retry')).toBeVisible();
  await expect(app.text('Offline')).toBeHidden();
  await mend();
  await page.clock.fastForward(15_000);
  await app.lists([item.title]);
});

test('a wrong key in the settings is named as the cause', async ({ app, page }) => {
  // As Supabase's gateway answers it.
  await answerCalls(app, '', {
    status: 401,
    json: { message: 'Invalid API key', hint: 'Double check your Supabase `apikey`' },
  });
  const cause = 'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY';
  await app.open();
  await expect(page.getByText(cause)).toBeVisible();
  await expect(app.text('Offline')).toBeHidden();

  await app.open('/sign-in');
  await app.fill({ Email: 'someone@example.org', Password: 'a good password' });
  await app.press('Sign in');
  await expect(page.getByRole('alert')).toContainText(cause);
});
