import { callAsMember } from './connection/api';

const call = (memberId, name, values) =>
  callAsMember(memberId, (client) => client.rpc(name, values), { expect: Array.isArray });

export const SheetService = {
  loadItems: (memberId, ids) => call(memberId, 'export_items', { p_ids: ids }),
};
