import { find } from 'linkifyjs';

// "M.Sc" and "ASP.NET" have the shape of a host, so a bare one needs more than that.
const PLAINLY_WEB = /^(https?:\/\/|www\.)/i;
const BARE_HOST = /^[a-z\d.-]+(\/|\.(org|com|edu|gov|net)$)/;
// Typographic quotes and dashes, and other scripts' punctuation, which the library would run past.
const ENDS_AN_ADDRESS = /[«»\u060c\u061b\u061f\u200e-\u202e\u3001-\u3003\uff01\uff0c\uff1b\uff1f]/g;

const isAddress = ({ type, value }) =>
  type === 'email' || PLAINLY_WEB.test(value) || BARE_HOST.test(value);

/** The text in runs of `{ text, url }`, where only a web or e-mail address has a url. */
export function splitAtAddresses(text) {
  const found = find(text.replace(ENDS_AN_ADDRESS, ' '), { defaultProtocol: 'https' });
  const runs = [];
  let done = 0;
  for (const { start, end, href } of found.filter(isAddress)) {
    runs.push({ text: text.slice(done, start) }, { text: text.slice(start, end), url: href });
    done = end;
  }
  return [...runs, { text: text.slice(done) }].filter((run) => run.text !== '');
}
