import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { OpportunityService } from '../../../services/supabase/OpportunityService';
import { readUnsavedForm } from './unsavedForms';

const formStartKey = (opening) => ['formStart', opening];

async function loadStart(memberId, routeId) {
  const unsaved = await readUnsavedForm(memberId, routeId);
  // A new item that was never stored needs no connection to open.
  const id = routeId === 'new' ? unsaved?.version && unsaved.id : routeId;
  return { unsaved, stored: id ? await OpportunityService.load(memberId, id) : null };
}

/**
 * What a form opens with: the item as the server has it, never a cached copy, and the changes that
 * were left unsaved. It is read once, so nothing that reloads or clears queries can reset the form.
 */
export function useFormStart(memberId, routeId) {
  const [start, setStart] = useState(null);
  const query = useQuery({
    queryKey: formStartKey(useId()),
    queryFn: () => loadStart(memberId, routeId),
    enabled: !start,
    gcTime: 0,
  });
  if (query.data && !start) setStart(query.data);
  return { start, failed: query.isError && !query.isFetching, retry: () => query.refetch() };
}
