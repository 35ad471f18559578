import { useEffect, useRef, useState } from 'react';
import { createStoring } from '../../../domain/sheets/storeRows';
import { DeliveryService } from '../../../services/supabase/DeliveryService';
import { EditorService } from '../../../services/supabase/EditorService';
import { SheetService } from '../../../services/supabase/SheetService';
import { resumingAfterSignIn } from '../../account/session';
import { announceItems } from '../../app/itemChanges';
import { showToast } from '../../app/toast';
import { useAction } from '../../app/useAction';
import { reloadEditorLists } from '../editorList';
import { useRetryWhenOnline } from './useRetryWhenOnline';

function serverFor(memberId) {
  const send = (call, rows) => resumingAfterSignIn(memberId, () => call(memberId, rows));
  return {
    addDrafts: (rows) => send(SheetService.addDrafts, rows),
    async updateItems(rows) {
      const items = await send(SheetService.updateItems, rows).finally(() => {
        DeliveryService.start(memberId);
      });
      announceItems(items.map((item) => ({ id: item.id, item })));
      return items;
    },
  };
}

/**
 * Stores the `chosen` rows of a preview. `storing` is null until then, and next
 * `{ outcome, skipped, total, done, error }`. It goes on if the editor leaves the screen.
 */
export function useStoring(memberId) {
  const [storing, setStoring] = useState(null);
  const change = (changes) => setStoring((now) => ({ ...now, ...changes }));
  const isOnScreen = useRef(true);
  useEffect(() => {
    isOnScreen.current = true;
    return () => {
      isOnScreen.current = false;
    };
  }, []);

  const [, runAlone] = useAction((error) => {
    if (isOnScreen.current) change({ error });
    else showToast('The import stopped part way. Import the same file again to finish it.');
  });

  const proceed = (job) =>
    runAlone(() => {
      setStoring({ ...job, error: null });
      return job
        .run((done) => change({ done }))
        .finally(() => {
          reloadEditorLists();
        });
    });

  const start = (chosen, skipped) =>
    proceed({
      ...createStoring(chosen, serverFor(memberId), EditorService.newId),
      skipped,
      done: 0,
    });
  const resume = () => proceed(storing);
  useRetryWhenOnline(storing?.error, resume);
  return { storing, start, resume };
}
