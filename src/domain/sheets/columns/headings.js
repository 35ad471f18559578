import { SHEET_LIMITS } from '../limits.js';
import { anyOf, wordsOf } from './words.js';

const LONGEST_HEADING = 80;

// The first line that fits gives a heading's field, and how sure that is, from 1 to 3. So
// "Program link" is a link, "Company name" an organizer, and "Application end date" a deadline.
const MEANINGS = [
  ['id', 3, /^foothold ?id$/],
  ['linkLabel', 3, /^(link|url) ?\d? ?(label|text)$/],
  ['rolling', 3, /^(is )?rolling( basis| deadline| admissions?)?$|^deadline ?type$/],
  [
    null,
    0,
    anyOf(`image*, img, logo*, photo*, thumbnail*, banner, icon, contact*, e mail, email*,
    phone, id, slug, internal, private, added, posted, created, updated, modified, verified, checked,
    seen, scraped, timestamp, notif*, decision*, result*, announce*, status, time zone, days,
    country`),
  ],
  [
    'link',
    3,
    anyOf(`*link, *links, *url, urls, website*, web, webpage, homepage, href, enlace,
    lien, webseite, ссылка, сайт`),
  ],
  ['deadline', 1, /(abstract|early|priority) .*deadline/],
  [
    'deadline',
    3,
    anyOf(`*deadline*, due, duedate, closes, closing*, close, apply by, applyby,
    apply before, last date, lastdate, last day, expir*, cut off, cutoff, application* end*,
    registration* end*, submission* end*, límite, cierre, plazo, entrega, prazo, clôture, scadenza,
    *frist, *schluss, дедлайн, срок*`),
  ],
  [
    null,
    0,
    anyOf(
      'opens, open date, opening date, application* (open|start)*, registration* (open|start)*',
    ),
  ],
  [
    'startDate',
    3,
    anyOf('start, starts, starting, startdate, begin*, inicio, début, inizio, начал*'),
  ],
  ['endDate', 3, anyOf('end, ends, ending, enddate, finish*, fin, fim, ende, окончани*, конец')],
  ['startDate', 2, /^(from|when|(event |program(me)? )?dates?|fechas?|datum|дат[аы])$/],
  ['endDate', 2, /^(to|until)$/],
  ['category', 3, anyOf('categor*, kategor*, категория')],
  ['category', 2, anyOf('type, kind, tipo, typ, тип, вид')],
  [
    'detail',
    3,
    anyOf(`eligib*, requirements, amount, stipend, prize*, salary, compensation, money, cost, fee,
    fees, location, place, city, venue, duration, requisitos, monto, ciudad, duración, lieu, durée,
    dauer, город`),
  ],
  [
    'description',
    3,
    anyOf(`descri*, desc, summary, about, overview, synopsis, resumen, résumé,
    *beschreibung, описание`),
  ],
  ['description', 2, anyOf('details, info, information, purpose, abstract, blurb, observaciones')],
  ['description', 1, /^(notes?|comments?|remarks?|notas)$/],
  [
    'organizer',
    3,
    anyOf(`organi*, org, provider*, sponsor*, funder*, company*, employer*, host*,
    agency, offered by, provided by, oferente, entidad, empresa, entreprise, veranstalter, anbieter,
    организа*, компания`),
  ],
  ['organizer', 2, anyOf('institu*, universi*, foundation, school, college, donor')],
  ['title', 3, anyOf('title, name, título, nombre, nome, titre, nom, titel, titolo, название')],
  [
    'title',
    2,
    anyOf(`opportunit*, program*, scholarship*, fellowship*, internship*, grant, grants, course*,
    event*, competition*, contest*, olympiad*, conference*, hackathon*, position*, role, job, beca*,
    curso*, convocatoria*, bolsa, bourse, stipendium, программа`),
  ],
  ['detail', 2, /^(award|funding|benefits?|value)$/],
  ['link', 1, anyOf('apply, application, register, registration, source, site, page, form')],
  [null, 0, anyOf('region, state, level, degree, field, language, tags, documents')],
];

/** What a heading says of its column: `{ field, weight }`, with a null field for bookkeeping. */
export function meaningOf(heading) {
  if (!heading || heading.length > LONGEST_HEADING) return undefined;
  const words = wordsOf(heading);
  const [field, weight] = MEANINGS.find(([, , pattern]) => pattern.test(words)) ?? [];
  return weight === undefined ? undefined : { field, weight };
}

/** How many of an item's fields these cells would name, as headings. */
export const countNamedFields = (cells) =>
  new Set(
    cells
      .slice(0, SHEET_LIMITS.columns)
      .map((cell) => meaningOf(cell)?.field)
      .filter(Boolean),
  ).size;
