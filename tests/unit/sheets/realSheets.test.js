// Public lists as their keepers saved them. They are not part of the project, so this may be skipped.
import { existsSync, readFileSync } from 'node:fs';
import { preview } from '../../support/editor/sheets.js';

const FOLDER = '../shared/data/sheets';

(existsSync(FOLDER) ? test : test.skip).each([
  ['stem.csv', 29, 29, { name: 'title', url: 'link', apply_url: 'link', notes: null }],
  ['funding.csv', 387, 376, { program: 'title', sponsor: 'organizer', next_deadline: 'deadline' }],
  ['design.csv', 15, 15, { opportunity: 'title', date_added: null }],
  ['dagoretti.csv', 22, 22, { name: 'title', deadline_note: 'deadline' }],
  ['conferences.csv', 11, 1, { name: 'title', start: 'startDate', abstract_deadline: null }],
  ['icetex.csv', 45, 33, { Programa: 'title', Título: null, 'Entrega documentos': 'deadline' }],
  ['scholarships.xlsx', 11, 11, { 'name of scholarship': 'title', deadline: 'deadline' }],
])('%s: of %i rows, %i come in and the rest are named', async (file, total, imported, fields) => {
  const read = await preview(readFileSync(`${FOLDER}/${file}`));
  expect(read.fields).toMatchObject(fields);
  expect(read.items.filter(Boolean)).toHaveLength(imported);
  expect(read.rows.filter(({ item, problems }) => item || problems.length > 0)).toHaveLength(total);
});
