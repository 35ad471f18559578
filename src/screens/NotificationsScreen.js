import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/ui/controls/Button';
import { GuestInvite } from '../components/account/GuestInvite';
import { ListView } from '../components/ui/layout/ListView';
import { NoticeRow } from '../components/notices/NoticeRow';
import { RefreshButton } from '../components/ui/controls/RefreshButton';
import { Screen } from '../components/ui/layout/Screen';
import { ScreenTitle } from '../components/ui/layout/ScreenTitle';
import { Text } from '../components/ui/content/Text';
import { useOnFocus } from '../hooks/useOnFocus';
import { useOpenItem } from '../hooks/useOpenItem';
import { space } from '../config/theme';
import { withDayHeadings } from '../domain/notices/notices';
import { useToday } from '../state/app/device';
import {
  markAllRead,
  markRead,
  reloadNotices,
  useNotices,
  useUnreadCount,
} from '../state/notices/notices';
import { useMember } from '../state/account/session';
import { useAction } from '../state/app/useAction';

const INVITATION = {
  icon: 'notifications',
  title: 'Never miss a deadline',
  message: 'Notifications come with a free account.',
  benefits: [
    {
      icon: 'sparkles',
      tone: 'course',
      title: 'New opportunities',
      detail: 'Only of the kinds you choose',
    },
    {
      icon: 'alarm',
      tone: 'danger',
      title: 'Deadline reminders',
      detail: '3 days before a favorite closes',
    },
  ],
};

const EMPTY = {
  icon: 'notifications-outline',
  title: 'No notifications yet',
  message: 'New opportunities and reminders for your favorites will arrive here.',
};

const rowType = (row) => (row.heading ? 'heading' : 'notice');

function NoticeList({ memberId, hasUnread }) {
  const notices = useNotices(memberId);
  const today = useToday();
  const openItem = useOpenItem();
  const [marking, run] = useAction();
  const rows = useMemo(() => withDayHeadings(notices.rows, today), [notices.rows, today]);
  useOnFocus(reloadNotices);

  const renderRow = useCallback(
    (row) => {
      if (row.heading)
        return (
          <Text variant="label" color="muted" level={2} style={styles.day}>
            {row.heading}
          </Text>
        );
      function handlePress() {
        if (!row.readAt) markRead(row);
        openItem(row.opportunityId);
      }
      return <NoticeRow notice={row} onPress={handlePress} />;
    },
    [openItem],
  );

  return (
    <ListView
      list={{ ...notices, rows, refresh: reloadNotices }}
      header={
        hasUnread && (
          <Button
            small
            kind="tinted"
            icon="checkmark-done"
            label="Mark all read"
            busy={marking}
            onPress={() => run(markAllRead)}
            style={styles.markAll}
          />
        )
      }
      renderRow={renderRow}
      getRowType={rowType}
      empty={EMPTY}
    />
  );
}

export function NotificationsScreen() {
  const member = useMember();
  const unread = useUnreadCount();
  return (
    <Screen>
      <ScreenTitle
        title="Notifications"
        subtitle={unread ? `${unread} unread` : 'New items and deadline reminders'}
      >
        {member && <RefreshButton onRefresh={reloadNotices} />}
      </ScreenTitle>
      {member ? (
        <NoticeList memberId={member.id} hasUnread={unread > 0} />
      ) : (
        <GuestInvite {...INVITATION} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  markAll: { marginBottom: space.row },
  day: { marginTop: 8, marginBottom: -4 },
});
