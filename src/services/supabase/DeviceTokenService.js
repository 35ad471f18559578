import { isFlag, isText } from '../../domain/shapes';
import { callAsMember, callAsGuest } from './connection/api';

const isId = (value) => isText(value) && /^[\da-f-]{36}$/.test(value);

export const DeviceTokenService = {
  /** Gives the registration's id, with which it can be released even after sign-out. */
  register: (memberId, { token, platform }) =>
    callAsMember(
      memberId,
      (client) => client.rpc('register_device', { p_token: token, p_platform: platform }),
      { expect: isId },
    ),

  release: ({ id, token }) =>
    callAsGuest((client) => client.rpc('release_device', { p_id: id, p_token: token }), {
      expect: isFlag,
    }),
};
