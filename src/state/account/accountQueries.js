import { CACHE_BYTES, takeWithin } from '../../domain/storage/cacheBudget';
import { isNoticeList, isProfile, isReadList } from '../../domain/storage/storedShapes';
import { DiskService } from '../../services/device/DiskService';
import { queryClient } from '../app/queryClient';

const same = (value) => value;

// Queries keyed [name, memberId] that outlive a restart.
const STORED = {
  profile: { isValid: isProfile, pack: same, unpack: same },
  unread: { isValid: Number.isInteger, pack: same, unpack: same },
  unsentReads: { isValid: isReadList, pack: same, unpack: same },
  notices: {
    isValid: isNoticeList,
    pack: ({ pages }) => takeWithin(pages.flat(), CACHE_BYTES.notices),
    unpack: (notices) => ({ pages: [notices], pageParams: [null] }),
  },
};

/** Restores a member's queries and keeps them stored, until the returned function drops them. */
export async function openAccountQueries(memberId) {
  const disk = DiskService.accountCache(memberId);
  await Promise.all(
    Object.entries(STORED).map(async ([name, { isValid, unpack }]) => {
      queryClient.setQueryDefaults([name], { gcTime: Infinity });
      const value = await disk.read(name, isValid);
      if (value === undefined) return;
      queryClient.setQueryData([name, memberId], unpack(value), { updatedAt: 1 });
    }),
  );

  const stopStoring = queryClient.getQueryCache().subscribe(({ action, query }) => {
    const [name, owner] = query.queryKey;
    if (action?.type !== 'success' || owner !== memberId || !STORED[name]) return;
    disk.cache({ [name]: STORED[name].pack(query.state.data) });
  });

  return () => {
    stopStoring();
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[1] === memberId });
  };
}
