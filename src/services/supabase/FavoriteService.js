import { callAsMember } from './connection/api';

// Thousands of favorites are megabytes, so a second try gets the time that a slow link needs.
const PATIENT_LIMIT_MS = 60_000;

export const FavoriteService = {
  loadAll: (memberId, { patient }) =>
    callAsMember(memberId, (client) => client.rpc('list_favorites'), {
      limitMs: patient ? PATIENT_LIMIT_MS : undefined,
    }),

  /**
   * Applies `[{ id, saved }]` if `version` is the server's. Gives `{ applied, version, dropped }`,
   * where `dropped` holds the ids that can no longer be saved.
   */
  send: (memberId, changes, version) =>
    callAsMember(memberId, (client) =>
      client.rpc('apply_favorite_changes', {
        p_member: memberId,
        p_changes: changes,
        p_version: version,
      }),
    ),
};
