import { CATEGORIES, CATEGORY_LABELS } from '../../domain/categories';

/** The six categories as options for a ChipRow or a RadioGroup. */
export const CATEGORY_CHIPS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: value,
  tone: value,
}));
