// What a failed reply means. A Wi-Fi portal or a proxy can send any status, so a refusal counts
// only when it has the form that our server gives it.
import { isText, shaped } from '../../../domain/shapes';
import { ServiceError, WrongKeyError } from './errors';

const KIND_BY_STATUS = {
  400: 'invalid',
  401: 'expired',
  403: 'refused',
  409: 'invalid',
  413: 'invalid',
  422: 'invalid',
};
const KIND_BY_SQL_STATE = { 42501: 'refused', P0002: 'gone' };

const isSqlState = (code) => isText(code) && /^(?=.*\d)[0-9A-Z]{5}$/.test(code);
export const isDataApiError = shaped({
  code: (code) => isSqlState(code) || /^PGRST/.test(code),
  message: isText,
});

// Our SQL raises whole sentences. PostgreSQL's own messages never end in a full stop.
const isRaisedOnPurpose = ({ code, message }) => isSqlState(code) && message.endsWith('.');

// The data API answers 400 to a fault in our own SQL too, and for that no change may be dropped.
const isServerFault = ({ code }) => isSqlState(code) && !/^2[23]/.test(code);

/** For a reply from something in front of the service that was called. */
export function gatewayError(status, reply) {
  if (status === 401 && /\bAPI keys?\b/i.test(reply?.message)) return new WrongKeyError();
  return new ServiceError(status >= 500 ? 'server' : 'offline');
}

export function dataApiError(status, reply) {
  if (!isDataApiError(reply)) return gatewayError(status, reply);
  const kind = KIND_BY_SQL_STATE[reply.code];
  if (isRaisedOnPurpose(reply)) return new ServiceError(kind ?? 'invalid', reply.message);
  if (isServerFault(reply)) return new ServiceError(kind ?? 'server');
  return new ServiceError(KIND_BY_STATUS[status] ?? 'server');
}

/** A guest has no session to expire: the only token in the call is the app's key. */
export function guestCallError(status, reply) {
  if (reply?.code === 'PGRST301') return new WrongKeyError();
  const error = dataApiError(status, reply);
  return error.kind === 'expired' ? new ServiceError('server') : error;
}

export function functionError(status, reply) {
  if (reply?.code === 'NOT_FOUND') return new ServiceError('server'); // It was never deployed.
  if (!isText(reply?.error) || status >= 500) return gatewayError(status, reply);
  if (reply.code === 'user_not_found') return new ServiceError('gone', reply.error);
  return new ServiceError(KIND_BY_STATUS[status] ?? 'server', reply.error);
}
