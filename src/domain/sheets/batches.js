/** The most rows that one call to the server takes. */
const BATCH_SIZE = 500;

export const inBatches = (list, size = BATCH_SIZE) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size),
  );

const TURN_MS = 25;

/** Lets the screen draw and take taps. */
export const giveWay = () => new Promise((resolve) => setTimeout(resolve));

/** `list.map(work)` in short turns. `onProgress(share)` may throw, to stop it. */
export async function mapInTurns(list, work, onProgress) {
  const results = [];
  let turnEnds = performance.now() + TURN_MS;
  for (const entry of list) {
    results.push(work(entry, results.length));
    if (performance.now() < turnEnds) continue;
    onProgress?.(results.length / list.length);
    await giveWay();
    turnEnds = performance.now() + TURN_MS;
  }
  return results;
}
