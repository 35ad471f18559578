import { formatDay, toDay } from '../../../domain/dates';
import { REPORT_REASONS } from '../../../domain/item/reports';
import { plural } from '../../../domain/text';
import { useToday } from '../../../state/app/device';
import { useAction } from '../../../state/app/useAction';
import { resolveReport, useOpenReports } from '../../../state/editor/reports';
import { Card } from '../../ui/content/Card';
import { InfoRow } from '../../ui/content/InfoRow';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';

function Report({ report: { reason, details, count, sentAt }, onResolve }) {
  const today = useToday();
  const [resolving, run] = useAction();
  const { label, icon } = REPORT_REASONS[reason];
  const sent = `${plural(count, 'member')} · ${formatDay(toDay(new Date(sentAt)), today)}`;
  return (
    <>
      <InfoRow icon={icon} tone="warning" title={label} detail={sent}>
        <Button
          small
          kind="outline"
          label="Resolve"
          aria-label={`Resolve: ${label}`}
          busy={resolving}
          onPress={() => run(onResolve)}
        />
      </InfoRow>
      {details !== '' && (
        <Text variant="detail" color="secondary" selectable>{`“${details}”`}</Text>
      )}
    </>
  );
}

/** What members say is wrong with an item, for its editors. */
export function OpenReports({ editorId, itemId }) {
  const { data: reports, isError, refetch } = useOpenReports(editorId, itemId);
  if (isError && !reports) {
    return (
      <Banner
        tone="neutral"
        title="Couldn’t load its reports"
        action={{ label: 'Retry', onPress: () => refetch() }}
      />
    );
  }
  if (!reports?.length) return null;
  return (
    <Card title="Reported problems">
      {reports.map((report) => (
        <Report
          key={report.id}
          report={report}
          onResolve={() => resolveReport(editorId, itemId, report.id)}
        />
      ))}
    </Card>
  );
}
