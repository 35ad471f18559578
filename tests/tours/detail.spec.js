import { insertSamples } from '../support/samples.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async detail({ app }, visit) {
    const items = await insertSamples();
    await app.open();
    await app.openCard(items[1].title);
    await app.sees('About');
    await visit('detail');
    await app.press('Share');
    await visit('detail-share');
    await app.open('/opportunity/unknown');
    await app.sees('See other opportunities');
    await visit('detail-gone');
  },
});
