import { shaped } from '../../domain/shapes';
import { invokeAsMember } from './connection/api';

const isDeleted = shaped({ deleted: (deleted) => deleted === true });

export const ProfileService = {
  deleteAccount: (memberId) =>
    invokeAsMember(memberId, 'delete-account', {}, { expect: isDeleted }).catch((error) => {
      // Gone already: the reply to an earlier try was lost.
      if (error.kind !== 'gone') throw error;
    }),
};
