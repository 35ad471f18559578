import { describeOutcome, describeReview } from '../../src/domain/editor/bulkReview.js';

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
