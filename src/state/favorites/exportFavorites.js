import { favoritesCsv } from '../../domain/favorites/favoritesCsv';
import { isDue } from '../../domain/favorites/progress';
import { compareItems } from '../../domain/feed/feed';
import { deadlineEntry } from '../../domain/item/calendar';
import { shareFile } from '../app/sharing';
import { showToast } from '../app/toast';
import { currentData } from '../outbox/accountData';
import { lacksText, loadAllNotes, readFavorites } from './favorites';

/** Hands over the favorites, as whole as the connection allows, unless their member has left by then. */
async function withFavorites(handOver) {
  const account = currentData();
  await loadAllNotes().catch(() => {});
  if (currentData() === account) await handOver(readFavorites());
}

export const exportFavorites = () =>
  withFavorites(async (favorites) => {
    const isShared = await shareFile('foothold-favorites.csv', 'text/csv', favoritesCsv(favorites));
    if (isShared && favorites.some(lacksText))
      showToast('Some notes or links need a connection. The file marks each gap.');
  });

/** Gives `handOver` a calendar entry for each deadline that is still to meet. */
export const exportDeadlines = (today, handOver) =>
  withFavorites((favorites) => {
    const items = favorites.filter((favorite) => isDue(favorite, today)).map(({ item }) => item);
    return handOver(items.sort(compareItems).map((item) => deadlineEntry(item, new Date())));
  });
