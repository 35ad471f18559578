import { useQuery } from '@tanstack/react-query';
import { ProblemService } from '../../services/supabase/ProblemService';
import { currentMemberId, resumingAfterSignIn } from '../account/session';
import { useEditorFilters } from '../app/filters';
import { queryClient } from '../app/queryClient';
import { reloadEditorLists } from './editorList';
import { deselect } from './selection';

const reportsKey = (editorId, itemId) => ['reports', editorId, itemId];

export async function sendReport(itemId, report) {
  const memberId = currentMemberId();
  await resumingAfterSignIn(memberId, () => ProblemService.report(memberId, itemId, report));
  reloadEditorLists();
}

export const useOpenReports = (editorId, itemId) =>
  useQuery({
    queryKey: reportsKey(editorId, itemId),
    queryFn: () => ProblemService.loadOpen(editorId, itemId),
    gcTime: 0,
  });

export async function resolveReport(editorId, itemId, reportId) {
  const stillOpen = await resumingAfterSignIn(editorId, () =>
    ProblemService.resolve(editorId, itemId, reportId),
  );
  queryClient.setQueryData(reportsKey(editorId, itemId), stillOpen);
  if (stillOpen.length === 0 && useEditorFilters.getState().chip === 'reported') deselect([itemId]);
  reloadEditorLists();
}
