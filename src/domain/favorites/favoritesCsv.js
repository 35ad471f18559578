import { CATEGORY_LABELS } from '../categories.js';
import { compareItems } from '../feed/feed.js';
import { toCsv } from '../sheets/writeCsv.js';
import { stageLabel } from './stages.js';

// An empty cell would say that there is no note or link.
const GAP = '(Not on this device. Export again with a connection.)';

const noteCell = ({ note = GAP, otherNote }) =>
  otherNote ? `${note}\n\nFrom another device:\n${otherNote}` : note;

const COLUMNS = {
  Title: ({ item }) => item.title,
  Category: ({ item }) => CATEGORY_LABELS[item.category],
  Organizer: ({ item }) => item.organizer,
  Deadline: ({ item }) => (item.rolling ? 'Rolling' : item.deadline),
  'Start date': ({ item }) => item.startDate,
  'End date': ({ item }) => item.endDate,
  Stage: ({ item, stage }) => stageLabel(stage, item.category),
  Note: noteCell,
  Steps: ({ steps }) => steps.map(({ text, done }) => `[${done ? 'x' : ' '}] ${text}`).join('\n'),
  Link: ({ item }) => (item.links ? item.links[0]?.url : GAP),
};

export const favoritesCsv = (favorites) =>
  toCsv(
    Object.keys(COLUMNS),
    [...favorites]
      .sort((a, b) => compareItems(a.item, b.item))
      .map((favorite) => Object.values(COLUMNS).map((cellOf) => cellOf(favorite))),
  );
