import { callAsMember, callAsGuest } from './connection/api';

export const DeviceTokenService = {
  /** Gives the registration's id, with which it can be released even after sign-out. */
  register: (memberId, { token, platform }) =>
    callAsMember(memberId, (client) =>
      client.rpc('register_device', { p_token: token, p_platform: platform }),
    ),

  release: ({ id, token }) =>
    callAsGuest((client) => client.rpc('release_device', { p_id: id, p_token: token })),
};
