import { insertItems } from '../support/backend.js';
import { expect } from '../support/flowTest.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async guest({ app }, visit) {
    await app.open();
    for (const tab of ['Favorites', 'Notifications', 'Profile']) {
      await app.openTab(tab);
      await visit(`${tab.toLowerCase()}-guest`);
    }
    await app.text('Privacy').click();
    await visit('privacy');
  },

  async trouble({ app, errors, unsetSite }, visit) {
    await app.page.goto(unsetSite.url);
    await app.sees('EXPO_PUBLIC_SUPABASE_URL');
    await visit('setup');
    await insertItems([{ title: 'Math Camp' }]);
    await app.open();
    await app.crashFeed();
    await visit('crash');
    expect(errors.splice(0)).not.toEqual([]);
  },
});
