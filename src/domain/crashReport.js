const STACK_FRAME = /^\s*at \S|^\w*@\w+:\/\//;
const MAX_FRAMES = 20;

/** Where the app failed. The error's message is left out, since it can quote anything on screen. */
export function crashReport(error, { version, platform }) {
  const frames = String(error?.stack ?? '')
    .replace(error?.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line))
    .slice(0, MAX_FRAMES);
  return [`Foothold ${version} (${platform})`, error?.name ?? 'Error', ...frames].join('\n');
}
