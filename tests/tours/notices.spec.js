import { createMember } from '../support/backend.js';
import { addNotices } from '../support/records.js';
import { insertSamples } from '../support/samples.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async 'no notices'({ app }, visit) {
    await app.signIn(await createMember(), 'Notifications');
    await app.sees('No notifications yet');
    await visit('notifications-empty');
  },

  async notices({ app }, visit) {
    const items = await insertSamples();
    const member = await createMember();
    await addNotices(member, [items[2]], { kind: 'deadline_soon' });
    await addNotices(member, [items[11]]);
    await addNotices(member, [items[7], items[12]], { daysAgo: 1, read: true });
    await app.signIn(member, 'Notifications');
    await app.sees('Yesterday');
    await visit('notifications');
  },
});
