import { isText, listOf, shaped } from '../../domain/shapes';
import { rpcAsMember } from './connection/api';

// A batch can be megabytes, on a phone's connection.
const LIMIT_MS = 60_000;

const areItems = listOf(shaped({ id: isText, title: isText, links: Array.isArray }));

async function call(memberId, name, values, field, check) {
  const reply = await rpcAsMember(memberId, name, values, shaped({ [field]: check }), LIMIT_MS);
  return reply[field];
}

export const SheetService = {
  matchRows: (memberId, rows) =>
    call(memberId, 'match_rows', { p_rows: rows }, 'matches', listOf(shaped({}))),

  addDrafts: (memberId, rows) =>
    call(memberId, 'import_drafts', { p_rows: rows }, 'added', listOf(isText)),

  updateItems: (memberId, rows) =>
    call(memberId, 'import_updates', { p_rows: rows }, 'items', areItems),

  loadItems: (memberId, ids) => call(memberId, 'export_items', { p_ids: ids }, 'items', areItems),
};
