import ICAL from 'ical.js';

/** Reads a calendar file with a parser that shares no code with the app's writer. */
export const readEvents = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, description, startDate, endDate } = new ICAL.Event(component);
    const trigger = component.getFirstSubcomponent('valarm')?.getFirstProperty('trigger');
    const from = trigger?.getParameter('related') === 'END' ? endDate : startDate;
    const ringsAt = trigger && Date.parse(`${from}`) + trigger.getFirstValue().toSeconds() * 1000;
    return {
      uid,
      sequence,
      summary,
      description,
      start: `${startDate}`,
      end: `${endDate}`,
      alarm: trigger ? new Date(ringsAt).toISOString().slice(0, 16) : undefined,
    };
  });
