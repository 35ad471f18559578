import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeTold } from '../../../domain/sheets/plan';
import { Checkbox } from '../../forms/Checkbox';
import { OpportunityCard } from '../../item/OpportunityCard';
import { Card } from '../../ui/content/Card';
import { Icon } from '../../ui/content/Icon';
import { Fill, Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';
import { useColors } from '../../ui/theming';

const OUTCOMES = { add: 'New draft', update: 'Changed', same: 'Already here', skip: 'Left out' };

const SHORT_VALUE = 40;

/** A planned row as ListView takes it. */
export const toListRow = (row) => ({ id: String(row.number), row });

const describeChange = ({ label, from, to }, whole) =>
  from && (whole || from.length <= SHORT_VALUE) ? `${label}: ${from} → ${to}` : `${label} → ${to}`;

function Remark({ icon, tone, lines, children }) {
  const { text } = useColors().tones[tone];
  return (
    <Row gap={6} style={styles.remark}>
      <Icon name={icon} size={15} color={text} style={styles.icon} />
      <Fill>
        <Text variant="caption" color={text} numberOfLines={lines}>
          {children}
        </Text>
      </Fill>
    </Row>
  );
}

/** What the import will do with a row, and why. With `whole`, no change is cut short. */
export function RowRemarks({ row, whole }) {
  const isRefused = row.action === 'skip' && !row.uncategorized;
  return (
    <View style={styles.remarks}>
      <Text variant="captionStrong" color="secondary">
        {`Row ${row.number} · ${OUTCOMES[row.action]}`}
      </Text>
      {row.changes?.map((change) => (
        <Remark key={change.label} icon="moved" tone="accent" lines={whole ? undefined : 3}>
          {describeChange(change, whole)}
        </Remark>
      ))}
      {row.changes && (
        <Remark icon="notice" tone="neutral">
          {describeTold(row)}
        </Remark>
      )}
      {row.problems.map((problem, index) => (
        <Remark key={index} icon="alert" tone={isRefused ? 'danger' : 'warning'}>
          {problem}
        </Remark>
      ))}
    </View>
  );
}

export const PlannedRow = memo(function PlannedRow({ row, ticked, onTick, onOpen }) {
  const item = row.item ?? row.uncategorized;
  if (!item) {
    return (
      <Card style={styles.leftOut}>
        {row.title ? (
          <Text variant="detailStrong" numberOfLines={2}>
            {row.title}
          </Text>
        ) : null}
        <RowRemarks row={row} />
      </Card>
    );
  }
  const verb = { add: 'Import', update: 'Update' }[row.action];
  return (
    <OpportunityCard
      item={item}
      onPress={onOpen && (() => onOpen(row))}
      footer={<RowRemarks row={row} />}
      corner={
        onTick &&
        verb && (
          <Checkbox
            hideLabel
            label={`${verb} ${item.title}`}
            checked={ticked}
            onChange={(checked) => onTick([row], checked)}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  remarks: { gap: 4 },
  remark: { alignItems: 'flex-start' },
  icon: { marginTop: 1 },
  leftOut: { gap: 4, padding: 12 },
});
