// A switch is named 'pushEnabled', 'deadlineReminders' or by its category.
import { CATEGORIES } from '../../domain/categories';
import { changeProfile, setCategoryAlerts, useMemberProfile } from './profile';

/** Gives `isOn(name)`. Until the profile has loaded, each switch has its default: on. */
export function useSwitches() {
  const profile = useMemberProfile();
  return (name) => profile?.[name] ?? profile?.categories.includes(name) ?? true;
}

export const flipSwitch = (name, on) =>
  CATEGORIES.includes(name) ? setCategoryAlerts(name, on) : changeProfile({ [name]: on });
