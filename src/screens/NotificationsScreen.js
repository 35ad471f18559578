import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { GuestInvite } from '../components/GuestInvite';
import { ListView } from '../components/ListView';
import { NoticeRow } from '../components/NoticeRow';
import { RefreshButton } from '../components/RefreshButton';
import { Screen } from '../components/Screen';
import { ScreenTitle } from '../components/ScreenTitle';
import { Text } from '../components/Text';
import { useOnFocus } from '../components/useOnFocus';
import { useOpenItem } from '../components/useOpenItem';
import { space } from '../config/theme';
import { withDayHeadings } from '../domain/notices';
import { useToday } from '../state/device';
import { markAllRead, markRead, reloadNotices, useNotices, useUnreadCount } from '../state/notices';
import { useMember } from '../state/session';
import { useAction } from '../state/useAction';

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
