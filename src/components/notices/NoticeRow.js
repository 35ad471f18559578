import { View } from 'react-native';
import { categoryIcons } from '../../config/theme';
import { countdown, describeDates, describeDeadline } from '../../domain/item/deadlines';
import { capitalize } from '../../domain/text';
import { useToday } from '../../state/app/device';
import { Card } from '../ui/content/Card';
import { IconTile } from '../ui/content/IconTile';
import { Fill } from '../ui/content/Row';
import { Text } from '../ui/content/Text';
import { themedStyles } from '../ui/theming';

function present({ kind, item }, today) {
  const isReminder = kind === 'deadline_soon';
  const eyebrow = isReminder ? 'Deadline reminder' : `New ${item?.category ?? 'opportunity'}`;
  if (!item) {
    return {
      eyebrow,
      icon: 'eye-off',
      tone: 'neutral',
      title: 'This opportunity is no longer available',
    };
  }
  const left = isReminder && countdown(item, today);
  return {
    eyebrow,
    icon: isReminder ? 'alarm' : categoryIcons[item.category],
    tone: isReminder ? 'danger' : item.category,
    title: item.title,
    detail: left
      ? capitalize(left.label)
      : (describeDeadline(item, today) ?? describeDates(item, today)),
  };
}

export function NoticeRow({ notice, onPress }) {
  const styles = useStyles();
  const { eyebrow, icon, tone, title, detail } = present(notice, useToday());
  const unread = !notice.readAt;
  return (
    <Card
      label={[unread && 'Unread', eyebrow, title, detail].filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <Fill style={styles.words}>
        <Text variant="label" color={unread ? 'accent' : 'muted'}>
          {eyebrow}
        </Text>
        <Text
          variant={unread ? 'bold' : 'body'}
          color={unread ? 'text' : 'secondary'}
          numberOfLines={3}
        >
          {title}
        </Text>
        {detail && (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        )}
      </Fill>
      {unread && <View style={styles.dot} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { gap: 2 },
  dot: { width: 10, height: 10, marginTop: 3, borderRadius: 5, backgroundColor: colors.accent },
}));
