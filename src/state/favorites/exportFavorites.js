import { favoritesCsv } from '../../domain/favorites/favoritesCsv';
import { isDue } from '../../domain/favorites/progress';
import { compareItems } from '../../domain/feed/feed';
import { deadlineEntry } from '../../domain/item/calendar';
import { shareFile } from '../app/sharing';
import { showToast } from '../app/toast';
import { loadAllNotes, readFavorites } from './favorites';

/** A note that the device lacks is never written as an empty cell. */
export const exportFavorites = () =>
  loadAllNotes().then(
    () => shareFile('foothold-favorites.csv', 'text/csv', favoritesCsv(readFavorites())),
    () => showToast('Some notes or links aren’t on this device. Export again with a connection.'),
  );

/** Calendar entries for the deadlines still to meet. One whose description can't be had goes without. */
export async function loadDueEntries(today) {
  await loadAllNotes().catch(() => {});
  return readFavorites()
    .filter((favorite) => isDue(favorite, today))
    .map(({ item }) => item)
    .sort(compareItems)
    .map((item) => deadlineEntry(item, new Date()));
}
