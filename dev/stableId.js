import { createHash } from 'node:crypto';

/** The same UUID (version 8) for the same text, so that a second load finds what the first stored. */
export const stableId = (text) =>
  createHash('sha256')
    .update(text)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
