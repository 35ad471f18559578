import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { writeStaticSite } from '../../scripts/lib/staticSite.js';
import { insertItem } from '../support/backend.js';
import { expect, test } from '../support/flowTest.js';

let folder, host;

// The plainest of hosts, outside the checkout: files, and 404.html for any other path.
test.beforeAll(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'foothold-site-'));
  writeStaticSite(process.env.FOOTHOLD_BUILD, folder);
  const onNoMatch = (request, response) =>
    response
      .writeHead(404, { 'content-type': 'text/html' })
      .end(readFileSync(`${folder}/404.html`));
  host = createServer(sirv(folder, { onNoMatch }));
  await once(host.listen(0, '127.0.0.1'), 'listening');
});

test.afterAll(() => {
  host.close().closeAllConnections();
  rmSync(folder, { recursive: true });
});

test('a shared link opens from the built folder on a static host, with every file', async ({
  app,
  page,
}) => {
  const item = await insertItem();
  const link = `http://127.0.0.1:${host.address().port}/opportunity/${item.id}`;
  const responses = [];
  page.on('response', (response) => responses.push(response));

  await app.open(link);
  await expect(app.heading(item.title)).toBeVisible();
  await app.press('Back');
  await app.lists([item.title]);

  expect(responses.some((response) => /\.(ttf|woff2)$/.test(response.url()))).toBe(true);
  const missing = responses.filter((response) => response.status() === 404);
  expect(missing.map((response) => response.url())).toEqual([link]);
  expect(readdirSync(folder, { recursive: true }).join()).not.toContain('node_modules');
});
