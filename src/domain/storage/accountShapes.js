// A member's own data, as the server sends it and the device stores it.
import { STAGES } from '../favorites/stages.js';
import { isFlag, isText, listOf, shaped } from '../shapes.js';
import { isShortItem } from './storedShapes.js';

export const isProfile = shaped({
  displayName: isText,
  categories: listOf(isText),
  alarmDays: listOf(Number.isInteger),
});

export const isNotes = shaped({ note: isText, otherNote: isText });

export const isProgress = shaped({
  stamp: Number.isInteger,
  stage: (stage) => STAGES.includes(stage),
  steps: listOf(shaped({ id: isText, text: isText, done: isFlag })),
});

export const isFavoriteRow = (row) => isProgress(row) && isShortItem(row.item);
