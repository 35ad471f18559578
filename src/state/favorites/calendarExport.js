import { deadlinesCalendar, itemCalendar } from '../../domain/item/calendar';
import { ShareService } from '../../services/device/ShareService';
import { showToast } from '../app/toast';

const exportCalendar = (name, buildContent) =>
  ShareService.shareCalendar(name, buildContent).catch(() =>
    showToast('Couldn’t share the calendar file'),
  );

export const exportItem = (item) =>
  exportCalendar('foothold-opportunity', () => itemCalendar(item));

export const exportDeadlines = (items) =>
  exportCalendar('foothold-deadlines', () => deadlinesCalendar(items));
