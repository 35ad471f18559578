import { lengthError } from '../text.js';
import { APPLICATION_LIMITS } from './stages.js';

export function noteError(note) {
  const tooLong = lengthError(note, { max: APPLICATION_LIMITS.note });
  return tooLong && `${tooLong}. Until it fits, this text is kept only on this device.`;
}

export function stepError(step, { isFull }) {
  if (isFull && step !== '') {
    return `A checklist holds at most ${APPLICATION_LIMITS.steps} steps. Remove one to add this.`;
  }
  return lengthError(step, { max: APPLICATION_LIMITS.step });
}
