import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { formatCount, listInWords, plural } from '../../../domain/text';
import { showDraftsToPublish } from '../../../state/editor/editorList';
import { Button } from '../../ui/controls/Button';
import { StateMessage } from '../../ui/feedback/StateMessage';
import { BottomBar } from '../../ui/layout/BottomBar';
import { ListView } from '../../ui/layout/ListView';
import { PlannedRow, toListRow } from './PlannedRow';
import { Working } from './Working';

const renderRow = ({ row }) => <PlannedRow row={row} />;

function describeNextStep(added, ready) {
  if (added === 0) return 'There are no new drafts to publish.';
  if (ready === 0) return 'Members see none of them until you publish.';
  return `${plural(ready, 'is', 'are')} ready to publish. Members see nothing until you do.`;
}

function section(rows, what) {
  const heading = { id: what, heading: `${plural(rows.length, 'row')} ${what}` };
  return rows.length > 0 ? [heading, ...rows.map(toListRow)] : [];
}

function Finished({ outcome, skipped, onAnother }) {
  const navigation = useNavigation();
  const { added, updated, refused } = outcome;
  const readyIds = added.filter(({ isReady }) => isReady).map(({ id }) => id);
  const list = useMemo(() => {
    const leftOut = [...skipped, ...refused].sort((a, b) => a.number - b.number);
    const toCheck = added.filter(({ isReady }) => !isReady);
    return {
      loaded: true,
      rows: [...section(leftOut, 'left out'), ...section(toCheck, 'to check')],
    };
  }, [skipped, refused, added]);

  function handleFinish() {
    if (added.length > 0) showDraftsToPublish(readyIds);
    navigation.popTo('Tabs', { screen: 'Editor' });
  }

  const results = [
    added.length > 0 && `${plural(added.length, 'draft')} imported`,
    updated.length > 0 && `${plural(updated.length, 'item')} updated`,
  ].filter(Boolean);
  const wording = {
    ...(results.length > 0 ? { icon: 'tick', tone: 'success' } : { icon: 'info', tone: 'neutral' }),
    title: listInWords(results) || 'Nothing was imported',
    message: describeNextStep(added.length, readyIds.length),
    action: {
      label: readyIds.length > 0 ? 'Review and publish' : 'Back to the list',
      onPress: handleFinish,
    },
  };
  return (
    <>
      <ListView
        list={list}
        renderRow={renderRow}
        header={list.rows.length > 0 && <StateMessage {...wording} />}
        empty={wording}
      />
      <BottomBar>
        <Button kind="plain" label="Import another sheet" onPress={onAnother} />
      </BottomBar>
    </>
  );
}

/** An import under way, stopped by a failure, or finished. */
export function ImportOutcome({ storing, resume, onAnother }) {
  const { done, total, error } = storing;
  if (done === total) return <Finished {...storing} onAnother={onAnother} />;
  const progress = `${formatCount(done)} of ${plural(total, 'row')} stored.`;
  return error ? (
    <Working
      icon="offline"
      tone="warning"
      title="The import has paused"
      message={`${error.message} No row will come in twice.`}
      share={done / total}
      actions={[{ label: 'Resume', onPress: resume }]}
    />
  ) : (
    <Working icon="import" title="Importing" message={progress} share={done / total} />
  );
}
