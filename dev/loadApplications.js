import { runSql } from '../scripts/lib/database.js';
import { stepsToOffer } from '../src/domain/favorites/usualSteps.js';
import { SAVED_SAMPLE_IDS } from './sampleItems.js';

// In the order of the saved samples. `done` is how many of the usual steps are ticked.
const APPLICATIONS = [
  {
    stage: 'applying',
    done: 3,
    note: 'Essay half done. Open with the night bus to the city library.\nMs Ivanova sends her letter tomorrow.',
  },
  { stage: 'applying', done: 2 },
  { stage: 'saved' },
  { stage: 'applied' },
  { stage: 'saved', note: 'Ask whether a team of two can apply.' },
  { stage: 'saved' },
  { stage: 'applied', done: 5, note: 'Sent. They answer within six weeks.' },
  { stage: 'saved' },
  { stage: 'accepted', note: 'Got in! Confirm the place by e-mail.' },
];

// The saved samples, or with real listings, those that close soonest.
const FIND_ITEMS = `
  select id, category from opportunities
  where id = any ($1) or (status = 'published' and deadline > $2)
  order by array_position($1, id), deadline, id limit ${APPLICATIONS.length}`;

const ADD_FAVORITE = `
  insert into favorites (user_id, opportunity_id, stage, note, steps) values ($1, $2, $3, $4, $5)`;

const checklist = (category, done) =>
  stepsToOffer(category, []).map((text, index) => ({
    id: `usual-${index}`,
    text,
    done: index < done,
  }));

/** Gives the member favorites at several stages. */
export async function loadApplications(instance, member, today) {
  const items = await runSql(instance, FIND_ITEMS, [SAVED_SAMPLE_IDS, today]);
  for (const [index, { id, category }] of items.entries()) {
    const { stage, note = '', done } = APPLICATIONS[index];
    const steps = JSON.stringify(done ? checklist(category, done) : []);
    await runSql(instance, ADD_FAVORITE, [member.id, id, stage, note, steps]);
  }
}
