// The twin of private.link_key in the migrations. A backend test holds the two together.
import punycode from 'punycode/punycode.js';

// A "ref" or "source" with a digit in it may be the number of the job itself.
const INCIDENTAL_PARAMETER = new RegExp(
  '^((utm_[^=]*|(fb|g|d|y|tt|tw)clid|msclkid|[gw]braid|igshid|mc_[ce]id|_ga|_gl|_hsenc|_hsmi' +
    '|mkt_tok|gh_src|lever-[^=]*|trk|usp|lang|language|locale|hl)(=|$)' +
    '|(ref|referrer|source|src)(=[^0-9]*)?$)',
  'i',
);
// "#/jobs/a" is a route and "#job-17" one entry of many; "#apply" is only a place on the page.
const TELLING_FRAGMENT = /[/!=][^/]|[0-9]/;
const PARTS = /^(?:https?:\/\/)?([^/?#]*)([^?#]*)\??([^#]*)#?([^#]*)/i;

/** Text that is not validly encoded stands for itself. */
function decoded(decode, text) {
  try {
    return decode(text);
  } catch {
    return text;
  }
}

const unescaped = (text) => decoded(decodeURIComponent, text);
const withoutEndSlashes = (text) => text.replace(/(^|[^/])\/+$/, '$1');

/** What two addresses of one page have in common. */
export function linkKey(url) {
  const [, host, path, query, fragment] = PARTS.exec(url);
  const labels = host
    .toLowerCase()
    .replace(/^www\.|:443$/g, '')
    .split('.');
  const parameters = query
    .split('&')
    .map(unescaped)
    .filter((parameter) => parameter && !INCIDENTAL_PARAMETER.test(parameter));
  const place = unescaped(fragment);
  return [
    labels.map((label) => decoded(punycode.toUnicode, label)).join('.'),
    withoutEndSlashes(unescaped(path)).replace(/\/(apply|application)$/, ''),
    parameters.length > 0 ? `?${parameters.sort().join('&')}` : '',
    TELLING_FRAGMENT.test(place) ? `#${withoutEndSlashes(place)}` : '',
  ].join('');
}
