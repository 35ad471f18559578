import { useEffect, useState } from 'react';
import { createMatcher, planRows } from '../../../domain/sheets/plan';
import { readSheet } from '../../../domain/sheets/readSheet';
import { SheetService } from '../../../services/supabase/SheetService';
import { resumingAfterSignIn } from '../../account/session';
import { useToday } from '../../app/device';
import { useRetryWhenOnline } from './useRetryWhenOnline';

/**
 * What importing the sheet would do: readSheet's result, with planned `rows`. The last preview
 * stays while a new choice is worked out, and `isCurrent` says whether it may be acted on.
 */
export function usePreview(memberId, sheet) {
  const today = useToday();
  const [match] = useState(() =>
    createMatcher((rows) =>
      resumingAfterSignIn(memberId, () => SheetService.matchRows(memberId, rows)),
    ),
  );
  const [preview, setPreview] = useState(null);
  const [status, setStatus] = useState({ share: 0 });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isWanted = true;
    const halfFrom = (start) => (share) => {
      if (!isWanted) throw new Error('A newer reading has begun.');
      setStatus({ share: start + share / 2 });
    };

    async function load() {
      const reading = await readSheet(sheet.tab, sheet.choices, { today, onProgress: halfFrom(0) });
      const matches = await match(reading.rows, halfFrom(0.5));
      const rows = await planRows(reading.rows, { matches, today });
      if (!isWanted) return;
      setPreview({ ...reading, rows, sheet });
      setStatus({ share: 0 });
    }

    load().catch((error) => isWanted && setStatus({ share: 0, error }));
    return () => {
      isWanted = false;
    };
  }, [sheet, match, today, attempt]);

  const retry = () => setAttempt((count) => count + 1);
  useRetryWhenOnline(status.error, retry);
  return { preview, isCurrent: preview?.sheet === sheet, ...status, retry };
}
