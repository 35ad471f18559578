import Papa from 'papaparse';
import { memberWithFavorites, storedApplication } from '../../support/applications.js';
import { sql } from '../../support/backend.js';
import { expect, test } from '../../support/flowTest.js';
import { inDays } from '../../support/records.js';

const TITLE = 'Lemma Scholarship';

const stage = (app, name) => app.page.getByRole('radio', { name, exact: true });
const step = (app, name) => app.page.getByRole('checkbox', { name, exact: true });

async function openDetail(app, member) {
  await app.signIn(member, 'Favorites');
  await app.openCard(TITLE);
  await expect(app.field('My note')).toBeVisible();
}

async function openApplication(app, favorite) {
  const { member } = await memberWithFavorites([
    { title: TITLE, category: 'scholarship', ...favorite },
  ]);
  await openDetail(app, member);
  return member;
}

test('an application is worked on offline, survives a restart, and reaches a second device @slow', async ({
  app,
  otherPhone,
}) => {
  const member = await openApplication(app);
  const mend = await app.breakCalls();
  await stage(app, 'Applying').click();
  await app.press('Add the usual steps');
  await step(app, 'Request your transcript').click();
  await app.field('Add a step').fill('  Scan my   passport ');
  await app.page.keyboard.press('Enter');
  await app.field('My note').pressSequentially('Essay half done');
  await app.reload();
  await expect(app.field('My note')).toHaveValue('Essay half done');
  await app.sees('1 of 6 steps');

  await mend();
  await app.foreground();
  await expect.poll(() => storedApplication(member)).toMatchObject({ note: 'Essay half done' });
  const other = await otherPhone();
  await openDetail(other, member);
  await expect(stage(other, 'Applying')).toBeChecked();
  await expect(step(other, 'Request your transcript')).toBeChecked();
  await expect(other.page.getByRole('checkbox').last()).toHaveText('Scan my passport');
  await expect(other.field('My note')).toHaveValue('Essay half done');
});

test('steps are renamed and removed, and one left half typed is kept', async ({ app }) => {
  const member = await openApplication(app, {
    steps: [{ text: 'Esay', done: true }, { text: 'Fax' }],
  });
  await app.press('Edit step: Esay');
  await app.field('Step').fill('Essay');
  await app.press('Done');
  await app.press('Edit step: Fax');
  await app.field('Step').fill('Fax it');
  await app.press('Remove step');
  await app.field('Add a step').fill('Post it');
  await app.press('Back');
  await expect(app.card(TITLE)).toContainText('1 of 2 steps');
  await expect
    .poll(async () => (await storedApplication(member)).steps)
    .toMatchObject([
      { text: 'Essay', done: true },
      { text: 'Post it', done: false },
    ]);
});

test('input over a limit gets a message and is not lost', async ({ app, page }) => {
  const steps = Array.from({ length: 19 }, (_, index) => ({ text: `Step ${index}` }));
  const member = await openApplication(app, { steps });
  const long = '🎓'.repeat(2003);
  await app.field('My note').fill(long);
  await expect(page.getByRole('alert')).toContainText('at most 2,000 characters (3 too many)');
  await app.reload();
  await expect(app.field('My note')).toHaveValue(long);
  await app.field('My note').fill('🎓'.repeat(2000));
  await expect.poll(() => storedApplication(member)).toMatchObject({ note: '🎓'.repeat(2000) });

  const newStep = app.field('Add a step');
  await newStep.fill('x'.repeat(101));
  await newStep.press('Enter');
  await app.sees('Use at most 100 characters (1 too many)');
  await newStep.press('Backspace');
  await app.press('Add step');
  await newStep.fill('One more');
  await app.sees('A checklist holds at most 20 steps. Remove one to add this.');
  await app.press('Back');
  await app.inDialog('Keep editing').click();
  await expect(newStep).toHaveValue('One more');
});

test('back from the link, it asks once whether the member applied', async ({ app, page }) => {
  await page.addInitScript(() => (window.open = () => {}));
  const { member } = await memberWithFavorites([
    { title: TITLE, category: 'scholarship' },
    { title: 'Math Camp', category: 'course' },
  ]);
  await openDetail(app, member);
  await app.press('Apply');
  await app.sees('Did you apply?');
  await app.press('Not yet');
  await app.reload();
  await app.press('Apply');
  await app.settle();
  await expect(app.text('Did you apply?')).toBeHidden();
  await expect(stage(app, 'Saved')).toBeChecked();

  await app.open('/');
  await app.openCard('Math Camp');
  await app.press('Apply');
  await app.sees('Did you register?');
  await app.press('Yes');
  await expect(stage(app, 'Registered')).toBeChecked();
  await app.press('Back');
  await expect(app.card('Math Camp')).toContainText('Registered');
});

test('the question waits for a member whose app was closed while they were away', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (window.open = () => {}));
  await openApplication(app);
  await app.press('Apply');
  await app.sees('Did you apply?');
  await app.reload();
  await app.sees('Did you apply?');

  await app.press('Back');
  await app.openCard(TITLE);
  await expect(app.field('My note')).toBeVisible();
  await expect(app.text('Did you apply?')).toBeHidden();
});

test('the stage and the note are a tap away under a long description, and lead once used', async ({
  app,
}) => {
  await openApplication(app, { description: 'A long story.\n'.repeat(80) });
  await expect(app.heading('About')).toBeInViewport();
  await app.press('My application');
  await expect(app.field('My note')).toBeInViewport({ ratio: 1 });
  await expect(stage(app, 'Applying')).toBeInViewport();
  await stage(app, 'Applying').click();

  await app.press('Back');
  await app.openCard(TITLE);
  await expect(stage(app, 'Applying')).toBeInViewport();
  await expect(app.field('My note')).toBeInViewport();
});

test('the agenda rests under Detail, and is up to date the moment it shows', async ({
  app,
  page,
}) => {
  await openApplication(app);
  const row = page.getByTestId('agenda-card');
  await stage(app, 'Accepted').click();
  await app.settle();
  expect(await row.textContent()).not.toContain('Accepted');

  const firstSight = await row.evaluateHandle((node) => ({
    text: new Promise((resolve) => {
      const look = () =>
        node.checkVisibility({ visibilityProperty: true }) && resolve(node.textContent);
      new MutationObserver(look).observe(document.body, { attributes: true, subtree: true });
    }),
  }));
  await app.press('Back');
  expect(await firstSight.evaluate(({ text }) => text)).toContain('Accepted');
});

test('a stray tap on the heart costs no note', async ({ app }) => {
  const work = {
    stage: 'applying',
    note: 'Essay half done',
    steps: [{ text: 'Essay', done: true }],
  };
  const member = await openApplication(app, work);
  async function expectWhole() {
    await expect(app.field('My note')).toHaveValue(work.note);
    await expect(stage(app, 'Applying')).toBeChecked();
    await expect(step(app, 'Essay')).toBeChecked();
    expect(await storedApplication(member)).toMatchObject(work);
  }
  await app.savedHeart(TITLE).click();
  await expect(app.field('My note')).toBeHidden();
  await app.press('Undo');
  await expectWhole();
  await app.savedHeart(TITLE).dblclick({ delay: 60 });
  await expectWhole();
});

test('unsaving a closed item on Detail offers Undo', async ({ app }) => {
  const { member } = await memberWithFavorites([{ title: TITLE, deadline: inDays(-3) }]);
  await app.signIn(member, 'Favorites');
  await app.press('Closed (1)');
  await app.openCard(TITLE);
  await app.sees('Applications closed');
  await app.savedHeart(TITLE).click();
  await app.press('Undo');
  await expect(app.savedHeart(TITLE)).toBeVisible();
});

test('a note that the device no longer has needs a connection, and never looks empty', async ({
  app,
  page,
}) => {
  await openApplication(app, { note: 'Essay half done' });
  const mend = await app.breakCalls();
  await page.addInitScript(() => {
    const texts = Object.keys(localStorage).filter((key) =>
      /cache\/(notes|descriptions)|device\/(cache\/)?feed/.test(key),
    );
    texts.forEach((key) => localStorage.removeItem(key));
  });
  await app.reload();
  await app.sees('Your note needs a connection.');
  await app.sees('The description needs a connection.');
  await expect(app.field('My note')).toBeHidden();

  await app.open('/favorites');
  await app.press('Export');
  const { data } = Papa.parse(await app.download(app.text('Export as CSV')), { header: true });
  const gap = '(Not on this device. Export again with a connection.)';
  expect(data[0]).toMatchObject({ Title: TITLE, Stage: 'Saved', Note: gap, Link: gap });
  await app.sees('Some notes or links need a connection. The file marks each gap.');

  await app.openCard(TITLE);
  await app.sees('Your note needs a connection.');
  await mend();
  await app.foreground();
  await expect(app.field('My note')).toHaveValue('Essay half done');
});

test('two long notes from two devices are both shown', async ({ app }) => {
  const member = await openApplication(app);
  const [here, there] = ['Here', 'There'].map((word) => `${word}.`.repeat(300));
  await app.goOffline();
  await app.field('My note').fill(here);
  await sql('update favorites set note = $2 where user_id = $1', [member.id, there]);
  await app.goOnline();
  await app.sees('From another device');
  await expect(app.field('My note')).toHaveValue(here);
  await app.sees(there);
  await app.press('Discard this text');
  await app.inDialog('Discard').click();
  await expect.poll(() => storedApplication(member)).toMatchObject({ note: here, other_note: '' });
});
