import { domainToASCII } from 'node:url';
import * as fc from 'fast-check';
import { linkKey } from '../../../src/domain/item/linkKey.js';
import { clearItems, createMember, insertItem, sql } from '../../support/backend.js';
import { BROKEN_RULE, dataOf, errorCodeOf, readItem } from '../helpers.js';

const CAMP = 'https://example.org/camp';
const PAIRS = [
  ...[
    '?utm_source=x',
    '?ref=list',
    '?source=feed',
    '?lang=en',
    '?lever-origin=applied',
    '/apply',
    '/apply/?ref=a#form',
  ].map((tail) => [CAMP, CAMP + tail, true]),
  [`${CAMP}?fbclid=1`, 'https://WWW.Example.org/camp/#apply', true],
  ['https://example.org/?a=1&b=2', 'https://example.org?b=2&gclid=x&a=1', true],
  ['https://Пример.рф/', 'https://xn--e1afmkfd.xn--p1ai', true],
  ['https://bücher-preis.de', `https://${domainToASCII('bücher-preis.de')}`, true],
  ['https://example.org/путь?q=é', 'https://example.org/%D0%BF%d1%83%D1%82%D1%8C?q=%C3%A9', true],
  [`${CAMP}?id=17`, `${CAMP}?id=18`, false],
  [`${CAMP}?ref=R17`, `${CAMP}?ref=R18`, false],
  [`${CAMP}#job-17`, `${CAMP}#job-18`, false],
  ['https://example.org/#/jobs/a', 'https://example.org/#/jobs/b', false],
  ['https://example.org/AbC', 'https://example.org/abc', false],
];

let editor;
beforeAll(async () => {
  editor = await createMember({ editor: true });
});
beforeEach(clearItems);

const listed = (url) => insertItem({ title: 'Listed', links: [{ label: 'Apply', url }] });
const call = (name, parameters) => dataOf(editor.client.rpc(name, parameters));

test.each(PAIRS)('%s and %s are one page: %s', async (stored, url, same) => {
  await listed(stored);
  const found = await call('find_link_duplicates', { p_urls: [url, 'half typed'] });
  expect(found).toEqual(same ? [{ url, title: 'Listed' }] : []);
});

test('an item is no duplicate of itself', async () => {
  const { id } = await listed(CAMP);
  expect(await call('find_link_duplicates', { p_urls: [CAMP], p_except_id: id })).toEqual([]);
});

test('the app and the database give a link the same key', async () => {
  const word = fc.string({
    unit: fc.constantFrom(...'az09äçőжяλ中文한あ'),
    minLength: 1,
    maxLength: 9,
  });
  const generated = fc
    .sample(fc.tuple(word, word), { numRuns: 300, seed: 1 })
    .map(([host, path]) => `https://${domainToASCII(host)}.org/${encodeURIComponent(path)}`);
  const urls = [
    ...PAIRS.flatMap(([a, b]) => [a, b]),
    ...generated,
    `${CAMP}/100%`,
    `${CAMP}/%ff?a=%zz`,
    'https://xn--99999999999.org',
    'https://xn--a-9.org',
  ];
  const rows = await sql('select private.link_key(unnest($1::text[])) as key', [urls]);
  expect(rows.map(({ key }) => key)).toEqual(urls.map(linkKey));
});

test('a link over 2,048 characters is refused by every path, with the limit named', async () => {
  const item = await listed(CAMP);
  const url = CAMP.padEnd(2_200_000, 'a');
  const links = editor.client.from('links');
  expect(await errorCodeOf(links.update({ url }).eq('opportunity_id', item.id))).toBe(BROKEN_RULE);
  const { error } = await editor.client.rpc('save_opportunity', {
    p_item: { ...item, links: [{ label: 'Long', url }] },
    p_expected_updated_at: item.updatedAt,
  });
  expect(error.message).toMatch(/^A link is over the limit of 2,?048\.$/);
});

test('an editor can still write a link directly, however it is encoded', async () => {
  const item = await listed(CAMP);
  const url = 'https://xn--e1afmkfd.xn--p1ai/%00%D0%B0';
  await dataOf(editor.client.from('links').update({ url }).eq('opportunity_id', item.id));
  expect((await readItem(editor.client, item)).links[0].url).toBe(url);
});

test('an item with a longer link from before the limit opens, archives and restores', async () => {
  const item = await listed(CAMP);
  await sql(`
    alter table links drop constraint link_fits;
    update links set url = rpad(url, 5000, 'a');
    alter table links add constraint link_fits check (char_length(url) <= 2048) not valid`);
  for (const status of ['archived', 'published']) {
    await call('move_opportunities', { p_ids: [item.id], p_status: status });
    expect(await readItem(editor.client, item)).toMatchObject({
      status,
      links: [{ url: CAMP.padEnd(5000, 'a') }],
    });
  }
});
