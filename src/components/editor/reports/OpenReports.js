import { formatDay, toDay } from '../../../domain/dates';
import { REPORT_REASONS } from '../../../domain/item/reports';
import { plural } from '../../../domain/text';
import { useToday } from '../../../state/app/device';
import { useAction } from '../../../state/app/useAction';
import { resolveReport, useOpenReports } from '../../../state/editor/reports';
import { Card } from '../../ui/content/Card';
import { Fill, Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { useColors } from '../../ui/theming';

function Report({ report: { reason, details, count, sentAt }, onResolve }) {
  const today = useToday();
  const [resolving, run] = useAction();
  const { label } = REPORT_REASONS[reason];
  const sent = `${plural(count, 'member')} · ${formatDay(toDay(new Date(sentAt)), today)}`;
  return (
    <>
      <Row>
        <Fill>
          <Text variant="strong">{label}</Text>
          <Text variant="caption" color="secondary">
            {sent}
          </Text>
        </Fill>
        <Button
          small
          kind="outline"
          label="Resolve"
          aria-label={`Resolve: ${label}`}
          busy={resolving}
          onPress={() => run(onResolve)}
        />
      </Row>
      {details !== '' && (
        <Text variant="detail" color="secondary" selectable>{`“${details}”`}</Text>
      )}
    </>
  );
}

/** What members say is wrong with an item, for its editors. */
export function OpenReports({ editorId, itemId }) {
  const { data: reports, isError, refetch } = useOpenReports(editorId, itemId);
  const { warning } = useColors().tones;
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
    <Card title="Reported problems" style={{ backgroundColor: warning.tint }}>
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
