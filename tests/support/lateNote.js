import { memberWithFavorites } from './applications.js';
import { remove } from './records.js';

/** Writes a note offline for an item that an editor deletes meanwhile. Leaves the phone offline. */
export async function writeDoomedNote(app, note) {
  const { member, items } = await memberWithFavorites([{ title: 'Math Camp' }]);
  await app.signIn(member, 'Favorites');
  await app.openCard('Math Camp');
  await app.goOffline();
  await app.field('My note').fill(note);
  await app.sees('1 change waiting');
  await remove(items[0]);
}
