import { calendarFile } from '../../domain/item/calendarFile';

/** A browser reaches a calendar only through a file. */
export const CalendarService = { hasCalendar: false, fileText: (entries) => calendarFile(entries) };
