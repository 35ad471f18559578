import { plural } from '../../src/domain/text.js';

export const fine = (fact) => ({ level: 'ok', fact });

/** Something that a project can run with. */
export const note = (fact, advice) => ({ level: 'note', fact, advice });

export const fault = (fact, advice) => ({ level: 'FIX', fact, advice });

export const countFaults = (findings) =>
  Object.values(findings).filter(({ level }) => level === 'FIX').length;

const [LEVEL_WIDTH, TOPIC_WIDTH] = [6, 12];
const INDENT = ' '.repeat(LEVEL_WIDTH + TOPIC_WIDTH);

/** Findings by topic, as text: a line for each, with its advice beneath. */
export function describeFindings(findings) {
  const lines = Object.entries(findings).flatMap(([topic, { level, fact, advice }]) => [
    level.padEnd(LEVEL_WIDTH) + topic.padEnd(TOPIC_WIDTH) + fact,
    ...(advice?.split('\n') ?? []).map((line) => INDENT + line),
  ]);
  const faults = countFaults(findings);
  return [...lines, '', faults ? `${plural(faults, 'thing')} to fix.` : 'Nothing to fix.'].join(
    '\n',
  );
}
