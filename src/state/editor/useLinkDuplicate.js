import { useQuery } from '@tanstack/react-query';
import { cleanUrl, urlError } from '../../domain/item/links';
import { EditorService } from '../../services/supabase/EditorService';
import { useMember } from '../account/session';

const TYPING_PAUSE_MS = 400;

/** The title of another item that has this link, if there is one. */
export function useLinkDuplicate(typedUrl, itemId) {
  const memberId = useMember()?.id;
  const url = cleanUrl(typedUrl);
  const { data } = useQuery({
    queryKey: ['linkDuplicate', memberId, url, itemId],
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
