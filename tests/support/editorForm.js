import { inDays } from './records.js';

/** From the Editor list, opens a new form and fills it in so that it can be published. */
export async function fillNewItem(app, { Category = 'Grant', ...fields } = {}) {
  await app.press('New');
  await app.press(Category);
  await app.fill({
    Title: 'Travel Grant',
    Description: 'Covers one conference trip.',
    Deadline: inDays(10),
    'Link 1 label': 'Apply',
    'Link 1 URL': 'https://example.org/travel',
    ...fields,
  });
}
