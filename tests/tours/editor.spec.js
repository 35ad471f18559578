import { createMember, insertItems } from '../support/backend.js';
import { inDays } from '../support/records.js';
import { insertSamples } from '../support/samples.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async editor({ app }, visit) {
    await insertSamples();
    const [item] = await insertItems([
      {
        title: 'Autumn Robotics Day',
        category: 'event',
        deadline: null,
        startDate: inDays(-9),
        endDate: inDays(-8),
      },
    ]);
    await app.signIn(await createMember({ editor: true }), 'Editor');
    await app.text('Published').click();
    await app.sees(item.title);
    await visit('editor-list');
    await app.openCard(item.title);
    await app.sees('Save changes');
    await visit('editor-form');
    await app.button('Delete').scrollIntoViewIfNeeded();
    await visit('editor-form-end');
    await app.press('Delete');
    await visit('editor-delete');
    await app.press('Cancel');
    await app.goOffline();
    await app.field('Deadline').scrollIntoViewIfNeeded();
    await app.press('Save changes');
    await visit('editor-offline');
    await app.goOnline();
    await app.press('Back');
    await app.press('New');
    await app.press('Publish');
    await app.sees('Enter a title');
    await visit('editor-errors');
  },
});
