import {
  describeOutcome,
  describeReview,
  splitForAction,
} from '../../src/domain/editor/bulkReview.js';

const error = new Error('No connection.');

test.each([
  [{ count: 1200, total: 1200 }, 'Published 1,200 items'],
  [{ count: 1000, total: 1200, error }, 'Published 1,000 of 1,200 items. No connection.'],
  [{ count: 0, total: 1200, error }, 'No connection.'],
  [{ count: 1, total: 2 }, 'Published 1 of 2 items. The rest had changed meanwhile.'],
])('an outcome claims only what the server confirmed (%#)', (outcome, words) => {
  expect(describeOutcome('publish', outcome)).toBe(words);
});

test.each([
  [0, 0, /^No member has saved them, so nobody is told\.$/],
  [5, 0, /^5 members who saved them .* Nobody is told\.$/],
  [5, 2, /^5 members who saved them .* 2 are told/],
])('archiving what %i saved, %i while open, says who is told', (savers, saversOfOpen, words) => {
  const review = {
    action: 'archive',
    ids: ['a', 'b'],
    skipped: [],
    audience: { savers, saversOfOpen },
  };
  expect(describeReview(review)).toEqual({
    title: 'Archive 2 items?',
    message: expect.stringMatching(words),
  });
});

test('Publish names all that a draft lacks, and skips one that is over here but not yet everywhere', () => {
  const drafts = [
    { id: 'ready', deadline: '2027-01-07', lacks: [] },
    { id: 'bare', deadline: '2027-01-01', lacks: ['description', 'link', 'over'] },
    { id: 'yesterday', deadline: '2027-01-06', lacks: [] },
  ].map((draft) => ({ ...draft, status: 'draft' }));
  const asked = { action: 'publish', listedAs: 'draft', today: '2027-01-07' };
  expect(splitForAction(drafts, asked)).toMatchObject({
    ids: ['ready'],
    skipped: [
      { id: 'bare', reason: 'Needs a description, a link and a date that is still ahead' },
      { id: 'yesterday', reason: 'Needs a date that is still ahead' },
    ],
  });
});
