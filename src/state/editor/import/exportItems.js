import { inBatches } from '../../../domain/sheets/batches';
import { itemsToCsv } from '../../../domain/sheets/exportedSheet';
import { ShareService } from '../../../services/device/ShareService';
import { SheetService } from '../../../services/supabase/SheetService';
import { resumingAfterSignIn } from '../../account/session';
import { useDevice } from '../../app/device';

/** Hands the editor these items, in this order, as a CSV file, and resolves how many it holds. */
export async function exportItems(memberId, ids, listName) {
  const items = [];
  for (const batch of inBatches(ids)) {
    const load = () => SheetService.loadItems(memberId, batch);
    items.push(...(await resumingAfterSignIn(memberId, load)));
  }
  const name = `foothold-${listName}-${useDevice.getState().today}.csv`;
  await ShareService.shareFile(name, 'text/csv', itemsToCsv(items));
  return items.length;
}
