const MESSAGES = {
  offline: 'Couldn’t reach Foothold. Check your connection and try again.',
  server: 'Foothold is having trouble. Try again in a moment.',
  expired: 'Your session has expired. Sign in again.',
  refused: 'Your account isn’t allowed to do that.',
  gone: 'This opportunity is no longer available.',
  invalid: 'Something you entered wasn’t accepted. Check it and try again.',
};

/** Every failure that leaves a service: a kind for the code, and plain words for the screen. */
export class ServiceError extends Error {
  constructor(kind, message = MESSAGES[kind]) {
    super(message);
    this.name = 'ServiceError';
    this.kind = kind;
  }
}

const KIND_BY_STATUS = {
  0: 'offline',
  400: 'invalid',
  401: 'expired',
  403: 'refused',
  409: 'invalid',
  422: 'invalid',
};

export const errorForStatus = (status, message) =>
  new ServiceError(KIND_BY_STATUS[status] ?? 'server', message);
