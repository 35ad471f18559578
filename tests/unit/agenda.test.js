import Papa from 'papaparse';
import { CATEGORIES } from '../../src/domain/categories.js';
import { buildAgenda, SEGMENTS } from '../../src/domain/favorites/agenda.js';
import { favoritesCsv } from '../../src/domain/favorites/favoritesCsv.js';
import { describeSteps, describeWeek } from '../../src/domain/favorites/progress.js';
import { stepsToOffer } from '../../src/domain/favorites/usualSteps.js';
import { anItem, TODAY } from '../support/items.js';

const aFavorite = (title, { stage = 'saved', note = '', steps = [], ...item }) => ({
  item: anItem({ title, category: 'grant', ...item }),
  stage,
  note,
  steps,
});

const titles = (favorites) => favorites.map(({ item }) => item.title);

function outline(favorites, segment, search = '') {
  const { sections, closed } = buildAgenda(favorites, { segment, search, today: TODAY });
  return [...sections, { heading: 'Closed', favorites: closed }].map(
    (section) => `${section.heading}: ${titles(section.favorites).join(', ')}`,
  );
}

// Today is a Thursday.
const TERM = [
  aFavorite('Rolling', { rolling: true, publishedAt: '2027-01-05T10:00:00+00:00' }),
  aFavorite('Talk', { category: 'event', startDate: '2027-01-20' }),
  aFavorite('Sent early', { deadline: '2027-02-01', stage: 'applied' }),
  aFavorite('Monday', { deadline: '2027-01-11', organizer: 'Kestrel Maps' }),
  aFavorite('Sunday', { deadline: '2027-01-10', stage: 'applying' }),
  aFavorite('Tonight', { deadline: TODAY }),
  aFavorite('June', { deadline: '2026-06-01' }),
  aFavorite('Sent', { deadline: '2027-01-05', stage: 'applied' }),
];

test('All runs by nearest deadline, and closed ones by the most recent', () => {
  expect(outline(TERM, 'all')).toEqual([
    'Today: Tonight',
    'This week: Sunday',
    'Next week: Monday',
    'February: Sent early',
    'No deadline: Talk, Rolling',
    'Closed: Sent, June',
  ]);
});

test('To do leaves out what was applied for', () => {
  expect(outline(TERM, 'todo').slice(3)).toEqual(['No deadline: Talk, Rolling', 'Closed: June']);
});

test('a search finds titles and organizers, among the closed too', () => {
  expect(outline(TERM, 'all', 'ENT')).toEqual(['February: Sent early', 'Closed: Sent']);
  expect(outline(TERM, 'all', 'kestrel')).toEqual(['Next week: Monday', 'Closed: ']);
  expect(outline(TERM, 'all', 'sent'.repeat(50_000))).toEqual(['Closed: ']);
});

test('Applied keeps in sight what awaits an answer or has yet to start', () => {
  const past = { deadline: '2027-01-01' };
  const ahead = { ...past, startDate: '2027-03-01' };
  const favorites = [
    aFavorite('Waiting', { ...past, stage: 'applied' }),
    aFavorite('Never answered', { ...past, endDate: '2027-01-03', stage: 'applied' }),
    aFavorite('Got in', { ...ahead, stage: 'accepted' }),
    aFavorite('Paid out', { deadline: '2026-12-01', stage: 'accepted' }),
    aFavorite('Refused', { ...ahead, deadline: '2026-11-01', stage: 'declined' }),
    aFavorite('Gave up', { deadline: '2027-02-01', stage: 'declined' }),
    aFavorite('Fair', { ...past, category: 'event', startDate: TODAY, stage: 'applied' }),
    aFavorite('Went', {
      deadline: '2026-10-01',
      category: 'event',
      startDate: '2026-10-05',
      stage: 'applied',
    }),
    aFavorite('Only saved', ahead),
  ];
  expect(outline(favorites, 'applied')).toEqual([
    'Awaiting an answer: Waiting',
    'Coming up: Fair, Got in',
    'Done: Gave up',
    'Closed: Never answered, Paid out, Refused, Went',
  ]);
  expect(SEGMENTS.applied.dayOf(anItem(ahead), TODAY)).toBe('2027-03-01');
});

test('one line tells what the week needs', () => {
  const ticked = [
    { text: 'Essay', done: true },
    { text: 'Send', done: false },
  ];
  const more = [
    aFavorite('Begun', { deadline: '2027-01-08', steps: ticked }),
    aFavorite('Withdrawn', { deadline: '2027-01-08', status: 'archived' }),
    aFavorite('Finished', { deadline: '2027-01-08', stage: 'applied' }),
  ];
  expect(describeWeek([...TERM, ...more], TODAY)).toBe('3 close this week, 1 not started');
  expect(describeWeek(TERM.slice(0, 5), TODAY)).toBe('1 closes this week, 1 next week');
  expect(describeWeek(TERM.slice(0, 4), TODAY)).toBe('1 closes next week, 1 not started');
  expect(describeWeek(TERM.slice(0, 3), TODAY)).toBe('Nothing due this week, 1 awaits an answer');
  expect([ticked, [], undefined].map(describeSteps)).toEqual(['1 of 2 steps', null, null]);
});

test('the usual steps are offered once, as far as there is room', () => {
  const asSteps = (texts) => texts.map((text) => ({ text }));
  for (const category of CATEGORIES) {
    const usual = stepsToOffer(category, []);
    expect(usual.length).toBeGreaterThan(2);
    expect(stepsToOffer(category, asSteps(usual.slice(1)))).toEqual([]);
    expect(stepsToOffer(category, asSteps(Array(18).fill('Mine')))).toHaveLength(2);
  }
});

test('the spreadsheet has stages, notes and steps, and its text stays text', () => {
  const favorite = aFavorite('=1+1', {
    category: 'course',
    rolling: true,
    stage: 'applied',
    note: '@Amina said "soon",\nthen نعم',
    steps: [
      { text: 'Pay', done: true },
      { text: 'Read', done: false },
    ],
  });
  expect(Papa.parse(favoritesCsv([favorite]), { header: true }).data[0]).toMatchObject({
    Title: "'=1+1",
    Deadline: 'Rolling',
    'Start date': '',
    Stage: 'Registered',
    Note: `'${favorite.note}`,
    Steps: '[x] Pay\n[ ] Read',
    Link: 'https://example.org/apply',
  });
});

test('the CSV marks what the device lacks, and has the text from another device', () => {
  const rowOf = (favorite) => Papa.parse(favoritesCsv([favorite]), { header: true }).data[0];
  const gap = expect.stringContaining('Not on this device');
  const lacking = { ...aFavorite('Grant', { links: undefined }), note: undefined };
  expect(rowOf(lacking)).toMatchObject({ Note: gap, Link: gap });
  expect(rowOf(aFavorite('Grant', { links: [] }))).toMatchObject({ Note: '', Link: '' });
  expect(rowOf({ ...aFavorite('Grant', { note: 'Here' }), otherNote: 'There' }).Note).toBe(
    'Here\n\nFrom another device:\nThere',
  );
});
