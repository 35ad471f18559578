import { deadlinesCalendar, itemCalendar } from '../domain/calendar';
import { ShareService } from '../services/ShareService';
import { showToast } from './toast';

const exportCalendar = (name, buildContent) =>
  ShareService.shareCalendar(name, buildContent).catch(() =>
    showToast('Couldn’t share the calendar file'),
  );

export const exportItem = (item) =>
  exportCalendar('foothold-opportunity', () => itemCalendar(item));

export const exportDeadlines = (items) =>
  exportCalendar('foothold-deadlines', () => deadlinesCalendar(items));
