import { useState } from 'react';
import { EditorGate } from '../../components/editor/EditorGate';
import { ImportOutcome } from '../../components/editor/import/ImportOutcome';
import { SheetReview } from '../../components/editor/import/SheetReview';
import { SheetSource } from '../../components/editor/import/SheetSource';
import { BackBar } from '../../components/ui/layout/BackBar';
import { Screen } from '../../components/ui/layout/Screen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSheet } from '../../state/editor/import/useSheet';
import { useStoring } from '../../state/editor/import/useStoring';

function Import({ memberId, onAnother }) {
  const source = useSheet();
  const { sheet } = source;
  const { storing, start, resume } = useStoring(memberId);
  const isReviewing = Boolean(sheet) && !storing;
  useLeaveGuard(isReviewing && Boolean(sheet.isAdjusted));
  return (
    <Screen wide={isReviewing}>
      <BackBar title="Import" />
      {!sheet && <SheetSource {...source} />}
      {isReviewing && (
        <SheetReview
          // Another tab or header is another table, to which no tick or preview carries over.
          key={`${sheet.tab.name} ${sheet.choices.layout.hasHeader}`}
          memberId={memberId}
          source={source}
          onImport={start}
        />
      )}
      {storing && <ImportOutcome storing={storing} resume={resume} onAnother={onAnother} />}
    </Screen>
  );
}

export function ImportScreen() {
  const [round, setRound] = useState(0);
  return (
    <EditorGate>
      {(editorId) => (
        <Import
          key={`${editorId} ${round}`}
          memberId={editorId}
          onAnother={() => setRound(round + 1)}
        />
      )}
    </EditorGate>
  );
}
