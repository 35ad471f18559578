import { createMember, insertItem } from '../support/backend.js';
import { addFavorites } from '../support/records.js';
import { insertSamples } from '../support/samples.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async 'new member'({ app }, visit) {
    await insertSamples();
    await app.signIn(await createMember());
    await visit('feed-new-member');
    await app.text('Choose your alerts').click();
    await visit('feed-choose-alerts');
    await app.openTab('Profile');
    await visit('profile-new-member');
    await app.page.evaluate(() => (localStorage['fake-push-permission'] = 'denied'));
    await app.foreground();
    await app.sees('Open settings');
    await visit('profile-push-denied');
  },

  async profile({ app }, visit) {
    const member = await createMember({ editor: true });
    await addFavorites(member, [await insertItem()]);
    await app.signIn(member, 'Profile');
    await app.press('Allow alerts');
    await app.page.getByRole('button', { name: 'Edit your details' }).click();
    await app.fill({ 'Display name': 'Night Owl', 'City or school': 'Lyceum 134, Almaty' });
    await visit('profile-details');
    await app.press('Save');
    await visit('profile');
    for (const [row, name, exit] of [
      ['Kinds to hear about', 'profile-kinds', 'Done'],
      ['Reminder times', 'profile-reminder-times', 'Done'],
      ['Send a test alert', 'profile-browser-alerts', 'Close'],
    ]) {
      await app.press(row);
      await visit(name);
      await app.press(exit);
    }
    await app.goOffline();
    await app.toggle('Deadline reminders').click();
    await app.button('Delete account').scrollIntoViewIfNeeded();
    await visit('profile-end');
    await app.press('Delete account');
    await visit('profile-delete');
  },
});
