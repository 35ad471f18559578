/** The import's calls, through a client of an editor or of the operator. */
export function sheetServer(client) {
  const call = (name, field) => async (rows) =>
    (await client.rpc(name, { p_rows: rows }).throwOnError()).data[field];
  return {
    matchRows: call('match_rows', 'matches'),
    addDrafts: call('import_drafts', 'added'),
    updateItems: call('import_updates', 'items'),
  };
}
