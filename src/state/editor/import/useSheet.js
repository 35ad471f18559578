import { useState } from 'react';
import { giveWay } from '../../../domain/sheets/batches';
import { openFile, openText } from '../../../domain/sheets/files/openSheet';
import { requireWithin, SheetError } from '../../../domain/sheets/limits';
import { guessChoices, guessTab } from '../../../domain/sheets/readSheet';
import { DocumentService } from '../../../services/device/DocumentService';
import { showError } from '../../app/toast';
import { useAction } from '../../app/useAction';

const describeFailure = (error) =>
  error instanceof SheetError ? error.message : 'This file couldn’t be opened. Choose it again.';

/** The sheet that the editor has brought, as `{ name, tabs, tab, choices }`, and how to change it. */
export function useSheet() {
  const [sheet, setSheet] = useState(null);
  const [pasted, setPasted] = useState('');
  const [refusal, setRefusal] = useState(null);
  const refuse = (error) => setRefusal(describeFailure(error));
  const [opening, run] = useAction(refuse);

  const open = (source, name, readTabs) =>
    run(async () => {
      setRefusal(null);
      await giveWay();
      const tabs = await readTabs();
      const tab = guessTab(tabs);
      setSheet({ name, tabs, tab, choices: guessChoices(tab) });
    }, source);

  async function chooseFile() {
    // Outside the action, since some browsers never say that their picker was closed.
    const file = await DocumentService.pickSheet().catch(refuse);
    if (!file) return;
    await open('file', file.name, async () => {
      requireWithin('bytes', file.size);
      return openFile(await file.readBytes());
    });
  }

  function readAs(tab, hasHeader) {
    try {
      setSheet({ ...sheet, tab, choices: guessChoices(tab, hasHeader) });
    } catch (error) {
      showError(error);
    }
  }

  return {
    sheet,
    refusal,
    opening,
    chooseFile,
    readAs,
    pasted,
    setPasted(text) {
      setPasted(text);
      setRefusal(null);
    },
    readPasted: () => open('paste', 'Pasted cells', () => openText(pasted)),
    choose: (changes) =>
      setSheet((now) => ({ ...now, isAdjusted: true, choices: { ...now.choices, ...changes } })),
    close: () => setSheet(null),
  };
}
