import { takesRegistration } from '../favorites/stages.js';
import { capitalize, formatCount, listInWords } from '../text.js';
import { LEAD_DAYS } from './plan.js';

const NAMED_TITLES = 3;
const VERBS = { deadline: 'close', start: 'start' };

export const LEAD_LABELS = {
  14: 'Two weeks before',
  7: 'A week before',
  1: 'The day before',
  0: 'The last day',
};

export const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;

/** "A week before and the last day, at 09:00" */
export function describeTimes({ alarmDays, alarmHour }) {
  const chosen = LEAD_DAYS.filter((days) => alarmDays.includes(days));
  const days = listInWords(chosen.map((lead) => LEAD_LABELS[lead].toLowerCase()));
  return `${capitalize(days || 'only before a start')}, at ${formatHour(alarmHour)}`;
}

const inDays = (lead) => ['today', 'tomorrow'][lead] ?? `in ${lead} days`;

/** Reminders that read alike, the most urgent first, and a deadline before a start. */
function groupAlike(reminders) {
  const groups = {};
  for (const { item, about, lead } of reminders) {
    groups[about + lead] ??= { about, lead, titles: [] };
    groups[about + lead].titles.push(item.title);
  }
  return Object.values(groups).sort((a, b) => a.lead - b.lead || (a.about === 'start' ? 1 : -1));
}

const whatItDoes = ({ about, lead }) => `${VERBS[about]}s ${inDays(lead)}`;

const headline = ({ about, lead, titles }) =>
  titles.length === 1
    ? `1 ${whatItDoes({ about, lead })}`
    : `${formatCount(titles.length)} ${VERBS[about]} ${inDays(lead)}`;

function nameSome({ titles }) {
  const rest = titles.length - NAMED_TITLES;
  return listInWords(
    rest > 0 ? [...titles.slice(0, NAMED_TITLES), `${formatCount(rest)} more`] : titles,
  );
}

function describeOne(item, groups) {
  const asks = takesRegistration(item.category) ? 'registered' : 'applied';
  return {
    title: capitalize(listInWords(groups.map(whatItDoes))),
    body: item.title,
    opportunityId: item.id,
    button: groups.some(({ about }) => about === 'deadline') ? asks : undefined,
  };
}

/** An alarm's `title` and `body`. One about a single item also has its id, and may have a `button`. */
export function describeAlarm({ reminders }) {
  const groups = groupAlike(reminders);
  const count = new Set(reminders.map(({ item }) => item.id)).size;
  if (count === 1) return describeOne(reminders[0].item, groups);

  const [first] = groups;
  const others = count - first.titles.length;
  return {
    title: headline(first) + (others > 0 ? `, ${formatCount(others)} more coming up` : ''),
    body:
      groups.length === 1
        ? nameSome(first)
        : groups.map((group) => `${headline(group)}: ${nameSome(group)}`).join('\n'),
  };
}
