import { createMember, insertItems } from '../support/backend.js';
import { addFavorites, archive, inDays } from '../support/records.js';
import { insertSamples } from '../support/samples.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async 'no favorites'({ app }, visit) {
    await app.signIn(await createMember(), 'Favorites');
    await app.sees('Browse the feed');
    await visit('favorites-empty');
  },

  async favorites({ app }, visit) {
    const items = await insertSamples();
    const [closed] = await insertItems([
      { title: 'Winter School of Statistics', deadline: inDays(-2), startDate: inDays(40) },
    ]);
    const member = await createMember();
    await addFavorites(member, [items[2], items[5], items[9], items[14], closed]);
    await archive(items[14]);
    await app.signIn(member, 'Favorites');
    await app.sees('Next deadline');
    await visit('favorites');
    await app.scrollTo(app.text('Closed (1)'));
    await app.text('Closed (1)').click();
    await app.scrollTo(app.text(closed.title));
    await visit('favorites-closed');
    await app.openCard(items[14].title);
    await visit('detail-archived');
  },
});
