import { writeDoomedNote } from '../support/lateNote.js';
import { takeTours } from '../support/tours.js';

takeTours({
  async 'a change that waits and is refused'({ app }, visit) {
    await writeDoomedNote(app, 'Ask Dana for a letter by Friday.\nThe essay needs 200 more words.');
    await visit('offline-waiting');
    await app.goOnline();
    await app.sees('Keep what you wrote?');
    await visit('offline-refused');
  },
});
