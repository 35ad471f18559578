import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { GuestInvite } from '../components/account/GuestInvite';
import { FoldRow, RestOfFold } from '../components/notices/FoldRow';
import { NoticeRow } from '../components/notices/NoticeRow';
import { Row } from '../components/ui/content/Row';
import { Button } from '../components/ui/controls/Button';
import { RefreshButton } from '../components/ui/controls/RefreshButton';
import { ListView } from '../components/ui/layout/ListView';
import { Screen } from '../components/ui/layout/Screen';
import { ScreenTitle } from '../components/ui/layout/ScreenTitle';
import { REMINDER_LEAD_DAYS } from '../domain/notices/noticeKinds';
import { useOnFocus } from '../hooks/useOnFocus';
import { useOpenItem } from '../hooks/useOpenItem';
import { useMember } from '../state/account/session';
import { reloadNotices } from '../state/notices/noticeCache';
import { useUnreadCount } from '../state/notices/notices';
import { markAllRead, markRead } from '../state/notices/readMarks';
import { useNoticeList } from '../state/notices/useNoticeList';

const INVITATION = {
  icon: 'noticeActive',
  title: 'Keep up with your deadlines',
  message: 'With a free account, notifications wait for you here.',
  benefits: [
    {
      icon: 'new',
      tone: 'course',
      title: 'New opportunities',
      detail: 'Only of the kinds you choose',
    },
    {
      icon: 'reminder',
      tone: 'warning',
      title: 'Deadline reminders',
      detail: `${REMINDER_LEAD_DAYS} days before a favorite closes`,
    },
    {
      icon: 'moved',
      tone: 'accent',
      title: 'Word of changes',
      detail: 'When a favorite’s date moves, or it is withdrawn',
    },
  ],
};

const EMPTY = {
  icon: 'noticeActive',
  title: 'No notifications yet',
  message: `New opportunities arrive here. So does word when a favorite has ${REMINDER_LEAD_DAYS} days left, or its date moves.`,
};

const rowType = (row) => row.type;

function MemberNotices({ memberId }) {
  const { list, toggleFold } = useNoticeList(memberId);
  const unread = useUnreadCount();
  const openItem = useOpenItem();
  useOnFocus(reloadNotices);

  const renderRow = useCallback(
    (row) => {
      function handleOpen(notice) {
        if (!notice.readAt) markRead(notice);
        openItem(notice.opportunityId);
      }
      if (row.type === 'fold') return <FoldRow row={row} onPress={toggleFold} />;
      if (row.type === 'rest') return <RestOfFold row={row} onRetry={reloadNotices} />;
      return <NoticeRow row={row} onPress={handleOpen} />;
    },
    [openItem, toggleFold],
  );

  return (
    <Screen>
      <ScreenTitle title="Notifications">
        <Row gap={4}>
          {unread > 0 && list.rows.length > 0 && (
            <Button
              small
              kind="plain"
              label="Mark all read"
              onPress={markAllRead}
              style={styles.markAll}
            />
          )}
          <RefreshButton onRefresh={reloadNotices} />
        </Row>
      </ScreenTitle>
      <ListView list={list} renderRow={renderRow} getRowType={rowType} empty={EMPTY} gap={0} />
    </Screen>
  );
}

export function NotificationsScreen() {
  const member = useMember();
  if (member) return <MemberNotices memberId={member.id} />;
  return (
    <Screen>
      <ScreenTitle title="Notifications" />
      <GuestInvite {...INVITATION} />
    </Screen>
  );
}

const styles = StyleSheet.create({ markAll: { paddingHorizontal: 0 } });
