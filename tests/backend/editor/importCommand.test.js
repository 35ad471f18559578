import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clearItems, instance, sql } from '../../support/backend.js';
import { season } from '../../support/editor/sheets.js';

const folder = mkdtempSync(path.join(tmpdir(), 'import-'));
const PROJECT = { EXPO_PUBLIC_SUPABASE_URL: instance.url, SUPABASE_SECRET_KEY: instance.secretKey };

beforeEach(clearItems);
afterAll(() => rmSync(folder, { recursive: true }));

function run(contents, ...options) {
  writeFileSync(path.join(folder, 'list.csv'), contents);
  const env = { INIT_CWD: folder, ...(!options.includes('--dry-run') && PROJECT) };
  return spawnSync(process.execPath, ['scripts/importItems.js', 'list.csv', ...options], {
    env,
    encoding: 'utf8',
  });
}

const stored = () => sql('select status, deadline::text from opportunities');

test('a dry run needs no server, and --json prints only the list', () => {
  const { stdout, status } = run(
    'What,Type,Org\nMath Camp,Course,\nTravel Money,,\n,,Circle',
    '--dry-run',
    '--json',
    '--category',
    'Grant',
  );
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual([
    {
      row: 2,
      item: expect.objectContaining({ title: 'Math Camp', category: 'course' }),
      problems: [expect.stringMatching(/^Needs/)],
    },
    {
      row: 3,
      item: expect.objectContaining({ category: 'grant' }),
      problems: [expect.any(String)],
    },
    { row: 4, item: null, problems: ['Has no title'] },
  ]);
});

test('options answer what the screen would ask', () => {
  const { stdout } = run(
    'Name,Label,Category,Due,Link\nA-1,Math Camp,Residential,04.08.2999,http://example.org',
    ...'--dry-run --json --column label=title --word residential=course --dates day-first --https'.split(
      ' ',
    ),
  );
  expect(JSON.parse(stdout)[0].item).toMatchObject({
    title: 'Math Camp',
    category: 'course',
    deadline: '2999-08-04',
    links: [{ url: 'https://example.org' }],
  });
});

test('the operator’s import adds drafts once, and changes them only with --update', async () => {
  expect(run(season(1)).stdout).toContain('1 draft imported');
  expect(run(season(1)).stdout).toContain('1 already there');
  expect(run(season(1, '2999-04-01')).stdout).toContain(
    "--update would change its item's deadline",
  );
  expect(await stored()).toEqual([{ status: 'draft', deadline: '2999-03-02' }]);
  expect(run(season(1, '2999-04-01'), '--update').stdout).toContain('1 updated');
  expect(await stored()).toEqual([{ status: 'draft', deadline: '2999-04-01' }]);
});

test.each([
  [season(1, '04.08.2999'), [], /could be 4 Aug or 8 Apr.*--dates/],
  [season(1), ['--category', 'job'], /"job" is not one of: course/],
  ['Company,Link\nKestrel,https://example.org', [], /--column NAME=title/],
])('it stops with the cause, and stores nothing (%#)', async (contents, options, cause) => {
  expect(run(contents, ...options)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(cause),
  });
  expect(await stored()).toEqual([]);
});
