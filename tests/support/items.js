export const TODAY = '2027-01-07';

export const anItem = (overrides) => ({
  id: overrides?.title ?? 'a',
  title: 'Math Camp',
  category: 'course',
  description: 'Two weeks of proofs.',
  organizer: null,
  startDate: null,
  endDate: null,
  deadline: null,
  rolling: false,
  status: 'published',
  publishedAt: '2027-01-01T10:00:00+00:00',
  updatedAt: '2027-01-01T10:00:00+00:00',
  links: [{ label: 'Apply', url: 'https://example.org/apply' }],
  ...overrides,
});

export const titlesOf = (items) => items.map(({ title }) => title);
