// The member's details and alert settings, with waiting changes laid over them. The profile is
// undefined until this device has fetched it.
import { currentData, submit, useAccountData } from '../outbox/accountData';

export const readProfile = () => currentData()?.profile();

export const useMemberProfile = (select = (profile) => profile) =>
  useAccountData(({ data }) => (data?.profile() ? select(data.profile()) : undefined));

export const useProfileFailed = () => useAccountData(({ data }) => data?.status.failed ?? false);

export const useIsEditor = () => useMemberProfile((profile) => profile.isEditor) ?? false;

export function onProfileChange(listener) {
  let last = readProfile();
  return useAccountData.subscribe(() => {
    if (last === readProfile()) return;
    last = readProfile();
    listener();
  });
}

/** Takes only the fields that the member edited, so that another device's edits stand. */
export function changeProfile(fields) {
  for (const [id, value] of Object.entries(fields)) {
    submit({ kind: 'setting', id, value: value === '' ? null : value });
  }
}

export const setCategoryAlerts = (category, on) =>
  submit({ kind: 'category', id: category, value: on });

export const setAlarmDay = (days, on) => submit({ kind: 'alarmDay', id: String(days), value: on });
