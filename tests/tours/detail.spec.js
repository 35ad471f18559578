import { memberWithFavorites } from '../support/applications.js';
import { insertItems } from '../support/backend.js';
import { inDays } from '../support/records.js';
import { insertSamples } from '../support/samples.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async detail({ app }, visit) {
    await insertSamples();
    const [rolling] = await insertItems([
      {
        title:
          'Undergraduate Research Placements in Computational Biology, Ecology and Evolutionary Genomics',
        category: 'internship',
        organizer: 'The Northern Institute for Environmental and Agricultural Sciences',
        description:
          'Ten weeks in a lab of your choice.\n\nForm: https://example.org/placements/undergraduate/application-form.\nQuestions go to office@example.org.',
        deadline: null,
        rolling: true,
      },
    ]);
    await app.open();
    await app.openCard('Open Mathematics Olympiad');
    await app.sees('About');
    await visit('detail');
    await app.press('Share');
    await visit('detail-share');
    await app.open(`/opportunity/${rolling.id}`);
    await app.sees('About');
    await app.breakCalls('get_opportunity');
    await app.foreground();
    await app.sees('Retry');
    await visit('detail-rolling-stale');
    await app.open('/opportunity/unknown');
    await app.sees('See other opportunities');
    await visit('detail-gone');
  },

  async application({ app }, visit) {
    await app.page.addInitScript(() => (window.open = () => {}));
    const { member, items } = await memberWithFavorites([
      {
        title: 'First in the Family Scholarship',
        category: 'scholarship',
        organizer: 'Halden Trust',
        deadline: inDays(6),
      },
    ]);
    await app.signIn(member, 'Favorites');
    await app.openCard(items[0].title);
    await app.sees('Checklist');
    await visit('detail-saved');
    await app.page.getByRole('radio', { name: 'Applying' }).click();
    await app.press('Add the usual steps');
    for (const index of [0, 1]) await app.page.getByRole('checkbox').nth(index).click();
    await app
      .field('My note')
      .fill(
        'Essay half done.\nMs Ivanova sends her letter tomorrow, and the transcript is ready on Friday.',
      );
    await app.press('Apply');
    await app.sees('Did you apply?');
    await visit('detail-application');
    await app.press('Not yet');
    await app.press('Edit step: Write the essay');
    await app.field('My note').fill('A draft of the essay. '.repeat(92));
    await app.page.getByRole('alert').scrollIntoViewIfNeeded();
    await visit('detail-note-too-long');
  },
});
