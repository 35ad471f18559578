import { CATEGORY_LABELS } from '../categories.js';
import { compareItems } from '../feed/feed.js';
import { toCsv } from '../sheets/writeCsv.js';
import { stageLabel } from './stages.js';

const COLUMNS = {
  Title: ({ item }) => item.title,
  Category: ({ item }) => CATEGORY_LABELS[item.category],
  Organizer: ({ item }) => item.organizer,
  Deadline: ({ item }) => (item.rolling ? 'Rolling' : item.deadline),
  'Start date': ({ item }) => item.startDate,
  'End date': ({ item }) => item.endDate,
  Stage: ({ item, stage }) => stageLabel(stage, item.category),
  Note: ({ note }) => note,
  Steps: ({ steps }) => steps.map(({ text, done }) => `[${done ? 'x' : ' '}] ${text}`).join('\n'),
  Link: ({ item }) => item.links?.[0]?.url,
};

export const favoritesCsv = (favorites) =>
  toCsv(
    Object.keys(COLUMNS),
    [...favorites]
      .sort((a, b) => compareItems(a.item, b.item))
      .map((favorite) => Object.values(COLUMNS).map((cellOf) => cellOf(favorite))),
  );
