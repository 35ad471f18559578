import { useQuery } from '@tanstack/react-query';
import { urlError } from '../../../domain/item/links';
import { EditorService } from '../../../services/supabase/EditorService';
import { useMember } from '../../account/session';

const TYPING_PAUSE_MS = 400;

const linkDuplicateKey = (memberId, url, itemId) => ['linkDuplicate', memberId, url, itemId];

/** The title of another item that has this link, if there is one. */
export function useLinkDuplicate(url, itemId) {
  const memberId = useMember()?.id;
  const { data } = useQuery({
    queryKey: linkDuplicateKey(memberId, url, itemId),
    async queryFn({ signal }) {
      // The next key pressed aborts this query.
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      return signal.aborted ? [] : EditorService.findLinkDuplicates(memberId, [url], itemId);
    },
    enabled: Boolean(memberId) && !urlError(url),
    gcTime: 0,
  });
  return data?.[0]?.title;
}
