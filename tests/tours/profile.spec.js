import { createMember } from '../support/backend.js';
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
    await visit('profile');
    await app.page.evaluate(() => (localStorage['fake-push-permission'] = 'denied'));
    await app.foreground();
    await app.sees('Open settings');
    await visit('profile-push-denied');
    await app.button('Delete account').scrollIntoViewIfNeeded();
    await visit('profile-end');
    await app.press('Delete account');
    await visit('profile-delete');
  },
});
