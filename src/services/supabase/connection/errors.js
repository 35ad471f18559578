const MESSAGES = {
  offline: 'Couldn’t reach Foothold. Check your connection and try again.',
  server: 'Foothold is having trouble. Try again in a moment.',
  expired: 'Your session has expired. Sign in again.',
  refused: 'Your account isn’t allowed to do that.',
  gone: 'This opportunity is no longer available.',
  invalid: 'Something you entered wasn’t accepted. Check it and try again.',
  storage: 'Couldn’t save to this device. Free some space and try again.',
};

/** Every failure that leaves a service: a kind for the code, and plain words for the screen. */
export class ServiceError extends Error {
  constructor(kind, message = MESSAGES[kind]) {
    super(message);
    this.name = 'ServiceError';
    this.kind = kind;
  }
}

/** Of the kind `server`, since nothing that the member sent was wrong and it must not be dropped. */
export class WrongKeyError extends ServiceError {
  constructor() {
    super(
      'server',
      'The server refused this app’s key. Update the app, or check EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY if you built it.',
    );
  }
}
