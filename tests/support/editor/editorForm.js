import { expect } from '@playwright/test';
import { sql } from '../backend.js';
import { inDays } from '../records.js';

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

export async function editItem(app, item) {
  await app.open(`/editor/${item.id}`);
  await expect(app.field('Title')).toHaveValue(item.title);
}

export const storedItems = () =>
  sql('select title, status, deadline::text from opportunities order by status, title');

export const tick = (app, name) => app.page.getByRole('checkbox', { name, exact: true }).click();

/** Reloads the editor's list and shows one of its chips, named with its count. */
export async function showList(app, chip) {
  await app.press('Refresh');
  await app.press(chip);
}

/** Holds matching calls back. `reached` settles at the first, and `release()` lets them all go on. */
export async function holdCalls(app, path) {
  const hold = {};
  const released = new Promise((resolve) => (hold.release = resolve));
  const reached = new Promise((resolve) => (hold.reach = resolve));
  await app.intercept(path, (route) => {
    hold.reach();
    return released.then(() => route.continue());
  });
  return { reached, release: hold.release };
}

export const setDailyJobAge = (hours) =>
  sql('update private.delivery_state set reminders_ran_at = now() - make_interval(hours => $1)', [
    hours,
  ]);

export const reportProblem = ({ client }, { id }, reason, details) =>
  client.rpc('report_problem', { p_id: id, p_reason: reason, p_details: details }).throwOnError();
