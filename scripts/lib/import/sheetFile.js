import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { openFile } from '../../../src/domain/sheets/files/openSheet.js';
import { requireWithin } from '../../../src/domain/sheets/limits.js';

/** npm runs scripts from the project root, and INIT_CWD is where the command was typed. */
export const typedPath = (file) => path.resolve(process.env.INIT_CWD ?? '.', file);

/** The tabs of a sheet on disk. */
export async function openSheetFile(file) {
  requireWithin('bytes', (await stat(file)).size);
  return openFile(await readFile(file));
}
