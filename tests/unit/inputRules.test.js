import { checkAccountFields } from '../../src/domain/account/accountRules.js';
import { datesAYearOn } from '../../src/domain/editor/copyDates.js';
import { BLANK_LINK, checkItemForm, toFormValues } from '../../src/domain/item/itemForm.js';
import { anItem, TODAY } from '../support/items.js';

const check = (changes, publishing = true, stored) =>
  checkItemForm(
    { ...toFormValues(anItem({ deadline: '2027-02-01' })), ...changes },
    { publishing, stored, today: TODAY },
  );
const withUrl = (url) => ({ links: [{ label: 'Apply', url }] });

test('a draft needs a title and a category; publishing needs a description, a date and a link', () => {
  const bare = { description: ' ', deadline: '', links: [BLANK_LINK] };
  expect(check(bare, false).errors).toEqual({});
  expect(check(bare, false).values).toMatchObject({ links: [], deadline: null });
  expect(Object.keys(check({ ...bare, title: '', category: '' }, false).errors)).toEqual([
    'title',
    'category',
  ]);
  expect(Object.keys(check(bare).errors)).toEqual(['description', 'deadline', 'links.0.url']);
  expect(check({ deadline: '', startDate: '2027-03-01', endDate: '2027-03-01' }).errors).toEqual(
    {},
  );
});

test.each([
  ['title', 'ab'],
  ['title', 'x'.repeat(141)],
  ['organizer', 'x'.repeat(101)],
  ['description', 'x'.repeat(5001)],
  ['deadline', '2027-02-30'],
  ['startDate', '0027-02-01'],
])('a bad %s is refused, even in a draft (%#)', (field, value) => {
  expect(Object.keys(check({ [field]: value }, false).errors)).toEqual([field]);
});

test('only publishing a draft refuses what is over', () => {
  const ended = { deadline: '', startDate: '2027-01-01', endDate: '2027-01-06' };
  expect(Object.keys(check({ deadline: '2027-01-06' }).errors)).toEqual(['deadline']);
  expect(Object.keys(check(ended).errors)).toEqual(['endDate']);
  expect(check({ deadline: TODAY }).errors).toEqual({});
  expect(check({ ...ended, endDate: '' }).errors).toEqual({});
  expect(check(ended, false, anItem()).errors).toEqual({});
});

test('a published item keeps its description, and a link if it had one', () => {
  const bare = { description: '', links: [BLANK_LINK] };
  expect(Object.keys(check(bare, false, anItem()).errors)).toEqual(['description', 'links.0.url']);
  expect(Object.keys(check(bare, false, anItem({ links: [] })).errors)).toEqual(['description']);
});

test('Rolling stands for a date, and drops the hidden deadline', () => {
  expect(check({ rolling: true, deadline: 'impossible' })).toMatchObject({
    values: { rolling: true, deadline: null },
  });
  expect(check({ rolling: true }).errors).toEqual({});
});

test('a stored link that ends in a full stop is left alone', () => {
  const { links } = withUrl('https://example.org/wiki/Kestrel_Inc.');
  expect(check({ links }, false, anItem({ links })).values.links).toEqual(links);
});

test('a year on from 29 February is 28 February', () => {
  expect(datesAYearOn(anItem({ deadline: '2028-02-29' }))).toEqual({
    deadline: '2029-02-28',
    startDate: null,
    endDate: null,
  });
});

test('lengths count characters as the database does', () => {
  expect(check({ title: '🎓'.repeat(140) }).errors).toEqual({});
});

test.each([
  'http://a.org',
  'https:foo',
  'https://.',
  'https://foo',
  'https://a\u00a0b.org',
  'https://bank.org@a.org',
  'javascript:alert(1)',
])('%s is no link', (url) =>
  expect(Object.keys(check(withUrl(url)).errors)).toEqual(['links.0.url']),
);

test('pasted text is cleaned, and an error stays with its own row', () => {
  const { values } = check({
    title: ' Math\u00a0 Camp\u200b\n',
    description: 'a\r\nb ',
    ...withUrl(' “Https://Example.org/A?b=c” '),
  });
  expect(values).toMatchObject({
    title: 'Math Camp',
    description: 'a\nb',
    links: [{ url: 'https://Example.org/A?b=c' }],
  });
  const links = [BLANK_LINK, { label: '', url: 'https://пример.рф' }, { label: 'Rules', url: '' }];
  expect(check({ links }).errors).toEqual({ 'links.2.url': 'Enter the link' });
  expect(check({ links }).values.links[0].label).toBe('Website');
});

test.each([
  ' Reader@Example.ORG\n',
  'mailto:reader@example.org',
  'A Reader <reader@example.org>',
  'reader＠example. org',
])('%j is an address', (email) => {
  expect(checkAccountFields({ email })).toEqual({
    values: { email: 'reader@example.org' },
    errors: {},
  });
});

test('a code keeps its leading zero, and a password is taken as typed', () => {
  expect(checkAccountFields({ code: ' 012-345 ', newPassword: ' Two words ' })).toEqual({
    values: { code: '012345', newPassword: ' Two words ' },
    errors: {},
  });
  expect(
    Object.keys(checkAccountFields({ code: '123', newPassword: 'я'.repeat(40) }).errors),
  ).toEqual(['code', 'newPassword']);
});
