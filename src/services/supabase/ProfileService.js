import { callAsMember, invokeAsMember } from './connection/api';
import { ServiceError } from './connection/errors';

const PROFILE_COLUMNS = 'displayName:display_name,place,isEditor:is_editor';
const PREFERENCE_COLUMNS =
  'pushEnabled:push_enabled,categories,deadlineReminders:deadline_reminders';
const SWITCH_COLUMNS = { pushEnabled: 'push_enabled', deadlineReminders: 'deadline_reminders' };

// Row-level security answers "no rows" where one would expect a refusal.
async function oneRow(memberId, build) {
  const [row] = await callAsMember(memberId, build);
  if (!row) throw new ServiceError('refused');
  return row;
}

export const ProfileService = {
  async load(memberId) {
    const [profile, preferences] = await Promise.all([
      oneRow(memberId, (client) =>
        client.from('profiles').select(PROFILE_COLUMNS).eq('id', memberId),
      ),
      oneRow(memberId, (client) =>
        client.from('notification_prefs').select(PREFERENCE_COLUMNS).eq('user_id', memberId),
      ),
    ]);
    return { ...profile, ...preferences };
  },

  saveDetails: (memberId, { displayName, place }) =>
    oneRow(memberId, (client) =>
      client
        .from('profiles')
        .update({ display_name: displayName, place: place || null })
        .eq('id', memberId)
        .select(PROFILE_COLUMNS),
    ),

  /** `name` is 'pushEnabled', 'deadlineReminders' or a category. */
  saveSwitch(memberId, name, on) {
    const column = SWITCH_COLUMNS[name];
    if (!column) {
      return callAsMember(memberId, (client) =>
        client.rpc('set_category_alerts', { p_category: name, p_enabled: on }),
      );
    }
    return oneRow(memberId, (client) =>
      client
        .from('notification_prefs')
        .update({ [column]: on })
        .eq('user_id', memberId)
        .select(column),
    );
  },

  deleteAccount: (memberId) =>
    invokeAsMember(memberId, 'delete-account', {}).catch((error) => {
      // Gone already: the reply to an earlier try was lost.
      if (error.kind !== 'gone') throw error;
    }),
};
