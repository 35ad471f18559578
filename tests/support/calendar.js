import ICAL from 'ical.js';

/** Reads a calendar file with a parser that shares no code with the app's writer. */
export const readEvents = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, description, startDate, endDate } = new ICAL.Event(component);
    const alarm = component.getFirstSubcomponent('valarm')?.getFirstPropertyValue('trigger');
    return {
      uid,
      summary,
      description,
      start: `${startDate}`,
      end: `${endDate}`,
      alarm: alarm?.toString(),
    };
  });
