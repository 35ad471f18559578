import { loadApplications } from '../../dev/loadApplications.js';
import { createMember, instance } from '../support/backend.js';
import { inDays } from '../support/records.js';
import { insertSamples } from '../support/samples.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async 'no favorites'({ app }, visit) {
    await app.open('/favorites');
    await visit('favorites-guest');
    await app.signIn(await createMember(), 'Favorites');
    await app.sees('Browse the feed');
    await visit('favorites-empty');
  },

  async favorites({ app }, visit) {
    await insertSamples();
    const member = await createMember();
    await loadApplications(instance, member, inDays(0));
    await app.signIn(member, 'Favorites');
    await app.sees('3 of 5 steps');
    await visit('favorites');
    await app.press('Export');
    await visit('favorites-export');
    await app.inDialog('Cancel').click();
    await app.scrollTo(app.text('Closed (2)'));
    await app.press('Closed (2)');
    await visit('favorites-closed');
    await app.press('Applied');
    await visit('favorites-applied');
    await app.search('robotics');
    await visit('favorites-no-match');
    await app.press('All');
    await app.openCard('Robotics Lab Summer Placement');
    await app.sees('Checklist');
    await visit('detail-archived');
  },
});
