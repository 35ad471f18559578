import { shiftDay } from '../../src/domain/dates.js';
import { createMember } from '../support/backend.js';
import { moveDeadline } from '../support/notices.js';
import { addFavorites, addNotices, archive } from '../support/records.js';
import { insertSamples } from '../support/samples.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async 'no notices'({ app }, visit) {
    await app.signIn(await createMember(), 'Notifications');
    await app.sees('No notifications yet');
    await visit('notifications-empty');
  },

  async notices({ app }, visit) {
    const [, , closing, withdrawn, , moved, older, oldest, ...rest] = await insertSamples();
    const member = await createMember();
    await addFavorites(member, [closing, withdrawn, moved]);
    await archive(withdrawn);
    await moveDeadline(moved, shiftDay(moved.deadline, -2));
    await addNotices(member, rest.slice(0, 12));
    await addNotices(member, [closing], { kind: 'deadline_soon' });
    await addNotices(member, [older, oldest], { daysAgo: 1, read: true });
    await app.signIn(member, 'Notifications');
    await app.sees('Deadline changed');
    await visit('notifications');

    const mend = await app.breakCalls('/notices_page');
    await app.text('12 new opportunities').click();
    await app.sees('Couldn’t load these');
    await visit('notifications-fold-failed');

    await mend();
    await app.press('Refresh');
    await app.page.getByRole('button', { name: 'Unread. New' }).first().waitFor();
    await visit('notifications-fold');
  },
});
