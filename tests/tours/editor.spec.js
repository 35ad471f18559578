import { createMember, insertItems } from '../support/backend.js';
import {
  editItem,
  holdCalls,
  reportProblem,
  setDailyJobAge,
  tick,
} from '../support/editor/editorForm.js';
import { test } from '../support/flowTest.js';
import { addFavorites, inDays } from '../support/records.js';
import { insertSamples } from '../support/samples.js';
import { takeTours } from '../support/tours.js';

const EXTRAS = [
  {
    title: 'Autumn Robotics Day',
    category: 'event',
    deadline: null,
    startDate: inDays(-9),
    endDate: inDays(-8),
  },
  {
    title: 'Marine Biology Field Week',
    organizer: 'Tern Island Station',
    status: 'draft',
    deadline: inDays(40),
  },
  {
    title: 'Open Hardware Microgrants',
    category: 'grant',
    status: 'draft',
    deadline: null,
    rolling: true,
  },
  {
    title: 'Young Translators’ Prize',
    category: 'olympiad',
    status: 'draft',
    description: '',
    links: [],
  },
];

/** Gives a published item that is saved and reported. */
async function openDesk(app) {
  const [[item], editor, member] = await Promise.all([
    insertSamples(),
    createMember({ editor: true }),
    createMember(),
    setDailyJobAge(0),
  ]);
  await insertItems(EXTRAS);
  await addFavorites(member, [item]);
  await reportProblem(member, item, 'wrong_date', 'Their site now says the end of the month');
  await reportProblem(editor, item, 'dead_link');
  await app.signIn(editor, 'Editor');
  await app.sees(EXTRAS[1].title);
  return item;
}

const chip = (app, name) => app.page.getByRole('button', { name: new RegExp(`^${name} \\d`) });

takeTours({
  async 'editor list'({ app }, visit) {
    await openDesk(app);
    await tick(app, 'Select all');
    await app.button('Clear selection').waitFor();
    await visit('editor-drafts');
    await app.press('Publish');
    await app.button('Cancel').waitFor();
    await visit('editor-review-publish');
    const publishing = await holdCalls(app, 'v1/publish');
    await app.inDialog('Publish').click();
    await publishing.reached;
    await visit('editor-publishing');
    publishing.release();

    await setDailyJobAge(40);
    await app.press('Ready 0');
    await app.press('Refresh');
    await app.sees('Deadline reminders have stopped');
    await app.sees('No draft is ready');
    await visit('editor-empty');
    await setDailyJobAge(0);

    await app.reload();
    await chip(app, 'Published').click();
    await app.sees(EXTRAS[1].title);
    await visit('editor-list');
    await tick(app, 'Select all');
    await app.press('Delete');
    await app.button('Cancel').waitFor();
    await visit('editor-review-delete');
  },

  async 'editor form'({ app }, visit) {
    const item = await openDesk(app);
    await app.open(`/opportunity/${item.id}`);
    await app.press('Report a problem');
    await app.page.getByRole('radio', { name: 'Dead link' }).click();
    await visit('report-problem');

    await editItem(app, item);
    await app.fill({ 'Link 1 URL': 'http://example.org/apply' });
    await app.reload();
    await app.sees('Reported problems');
    await visit('editor-form');
    await app.press('Delete');
    await app.button('Cancel').waitFor();
    await visit('editor-delete');
    await app.press('Cancel');
    await visit('editor-form-end');

    await app.open('/editor/new');
    await app.press('Grant');
    await app.fill({ Description: '<p>Two&nbsp;weeks</p><ul><li>Labs</li></ul>' });
    await app.press('Publish');
    await app.sees('Enter a title');
    await visit('editor-errors');
    await app.field('Start date').scrollIntoViewIfNeeded();
    await visit('editor-dates');
  },
});

test.describe(() => {
  test.use({ viewport: { width: 1024, height: 768 } });
  takeTours({
    async 'editor at the narrowest desk'({ app }, visit) {
      await openDesk(app);
      await tick(app, `Select ${EXTRAS[1].title}`);
      await visit('editor-table');
      await app.openCard(EXTRAS[1].title);
      await app.sees('Once opened');
      await visit('editor-preview');
    },
  });
});
