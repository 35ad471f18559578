// The students of the term simulation, and what happens to them. A day is an index into DAYS.
import { CATEGORIES } from '../../../src/domain/categories.js';
import { STAGES } from '../../../src/domain/favorites/stages.js';

const { floor } = Math;

// Summer time starts in America and Europe during this term, and ends in Australia and New Zealand.
export const TERM_START = Date.parse('2027-01-07');
export const TERM_HOURS = 15 * 7 * 24;
export const DAYS = Array.from({ length: 300 }, (_, day) =>
  new Date(TERM_START + day * 86_400_000).toISOString().slice(0, 10),
);

const ZONES = [
  'Pacific/Honolulu',
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Almaty',
  'Asia/Kathmandu',
  'Australia/Adelaide',
  'Pacific/Auckland',
];

function hourlyOffsets(timeZone) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return Array.from({ length: TERM_HOURS }, (_, hour) => {
    const offset = format.format(TERM_START + hour * 3_600_000).split('GMT')[1];
    return -Date.parse(`1970-01-01T00:00${offset || 'Z'}`) / 60_000;
  });
}
const OFFSETS = ZONES.map(hourlyOffsets);

export const offsetAt = (zone, termHour) => OFFSETS[zone][termHour];

// Park and Miller's generator: the term takes some 30 million draws.
function quickRandom(seed) {
  let state = (seed * 2_654_435_761) % 2_147_483_647;
  function between(min, max) {
    state = (state * 48_271) % 2_147_483_647;
    return min + floor((state / 2_147_483_647) * (max - min + 1));
  }
  return { between, pick: (list) => list[between(0, list.length - 1)] };
}

export function newStudent(seed) {
  const random = quickRandom(seed);
  const onAndroid = random.pick([true, false]);
  return {
    random,
    onAndroid,
    ringsLate: onAndroid && random.pick([true, false]),
    zone: random.between(0, ZONES.length - 1),
    clockError: 0,
    offlineUntil: 0,
    settings: { pushEnabled: true, deadlineReminders: true, alarmDays: [7, 1, 0], alarmHour: 9 },
    // `item` is the phone's copy, and `onServer` the editors'.
    favorites: [],
  };
}

const dated = (item, closes, starts) => ({
  ...item,
  closes,
  starts,
  deadline: DAYS[closes] ?? null,
  startDate: DAYS[starts] ?? null,
});

function openApp({ favorites, offlineUntil }, day) {
  if (day >= offlineUntil) for (const favorite of favorites) favorite.item = favorite.onServer;
  return true;
}

const save = (mostDaysLeft) => (student, day) => {
  const { random, favorites } = student;
  const closes = day + random.between(0, mostDaysLeft);
  const item = dated(
    { id: favorites.length, status: 'published', category: random.pick(CATEGORIES) },
    random.pick([closes, closes, closes, undefined]),
    random.pick([closes + random.between(0, 20), undefined]),
  );
  favorites.push({ item, onServer: item, stage: 'saved' });
  return openApp(student, day);
};

const byEditor = (edit) => (student, day) => {
  const favorite = student.random.pick(student.favorites);
  if (favorite) favorite.onServer = edit(favorite.onServer, day + student.random.between(-1, 30));
  return false;
};

const inProfile = (change) => (student, day) => {
  student.settings = { ...student.settings, ...change(student.random) };
  return openApp(student, day);
};

// Each gives whether the app or its background task then runs.
const of = {
  save: save(60),
  'late save': save(2),
  stage(student, day) {
    const favorite = student.random.pick(student.favorites);
    if (favorite) favorite.stage = student.random.pick(STAGES);
    return openApp(student, day);
  },
  'moved deadline': byEditor((item, to) => dated(item, to, item.starts)),
  'moved start': byEditor((item, to) => dated(item, item.closes, to)),
  'withdrawal or return': byEditor((item) => ({
    ...item,
    status: item.status === 'archived' ? 'published' : 'archived',
  })),
  'background run': (student, day) => day >= student.offlineUntil && openApp(student, day),
  'days offline'(student, day) {
    student.offlineUntil = day + student.random.between(1, 10);
    return false;
  },
  'new times': inProfile((random) => ({
    alarmHour: random.between(4, 23),
    alarmDays: [14, 7, 1, 0].filter(() => random.between(0, 3) > 0),
  })),
  switches: inProfile((random) => ({
    pushEnabled: random.between(0, 9) > 0,
    deadlineReminders: random.between(0, 9) > 0,
  })),
  'clock set by hand'(student, day) {
    student.clockError = student.random.between(-3, 3);
    return openApp(student, day);
  },
  // Android's alarms are instants, which stay as they are until the app runs in the new zone.
  travel(student, day) {
    student.zone = student.random.between(0, ZONES.length - 1);
    return (student.onAndroid || student.random.pick([true, false])) && openApp(student, day);
  },
};

const FREQUENT = ['save', 'save', 'save', 'late save', 'stage', 'moved deadline', 'background run'];

export const HAPPENINGS = { of, names: [...Object.keys(of), ...FREQUENT] };
