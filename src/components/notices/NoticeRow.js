import { StyleSheet } from 'react-native';
import { isOver } from '../../domain/item/deadlines';
import { describeNotice } from '../../domain/notices/noticeKinds';
import { useToday } from '../../state/app/device';
import { DateBlock } from '../item/DateBlock';
import { Icon } from '../ui/content/Icon';
import { Fill, Row } from '../ui/content/Row';
import { Text } from '../ui/content/Text';
import { useColors } from '../ui/theming';
import { RowFrame } from './RowFrame';
import { RowTitle, UnreadDot } from './Unread';

export function NoticeRow({ row: { notice, first, last, inFold }, onPress }) {
  const today = useToday();
  const { item } = notice;
  const { label, icon, tone, detail, detailIsMinor } = describeNotice(notice, today);
  const color = useColors().tones[tone].text;
  const unread = !notice.readAt;
  return (
    <RowFrame
      first={first}
      last={last}
      washed={inFold}
      label={[unread && 'Unread', label, item.title, detail].filter(Boolean).join('. ')}
      onPress={() => onPress(notice)}
    >
      <DateBlock small item={item} muted={item.status === 'archived' || isOver(item, today)} />
      <Fill>
        <RowTitle unread={unread}>{item.title}</RowTitle>
        <Row wrap={!detailIsMinor} gap={0}>
          <Row gap={4} style={styles.kind}>
            <Icon name={icon} size={14} color={color} />
            <Text variant="captionStrong" color={color} style={styles.fact}>
              {label}
            </Text>
          </Row>
          {detail ? (
            <Text
              variant="caption"
              color="secondary"
              numberOfLines={detailIsMinor ? 1 : undefined}
              style={styles.fact}
            >
              {detail}
            </Text>
          ) : null}
        </Row>
      </Fill>
      {unread && <UnreadDot />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  kind: { maxWidth: '100%', paddingEnd: 6 },
  fact: { flexShrink: 1 },
});
