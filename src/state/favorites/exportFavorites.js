import { favoritesCsv } from '../../domain/favorites/favoritesCsv';
import { shareFile } from '../app/sharing';
import { loadAllNotes, readFavorites } from './favorites';

/** Rejects when some notes need a connection, so that none is written as an empty cell. */
export async function exportFavorites() {
  await loadAllNotes();
  await shareFile('foothold-favorites.csv', 'text/csv', favoritesCsv(readFavorites()));
}
