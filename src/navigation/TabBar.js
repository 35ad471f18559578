import { memo } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { AppMark } from '../components/ui/content/AppMark';
import { Icon } from '../components/ui/content/Icon';
import { Text } from '../components/ui/content/Text';
import { Touchable } from '../components/ui/controls/Touchable';
import { themedStyles } from '../components/ui/theming';
import { radius, size, space } from '../config/theme';
import { useWide } from '../hooks/useWide';
import { useUnreadCount } from '../state/notices/notices';

const ICONS = {
  Feed: 'feed',
  Favorites: 'favorite',
  Notifications: 'notice',
  Profile: 'profile',
  Editor: 'edit',
};

const Tab = memo(function Tab({ navigation, route: { key, name }, focused, unread, inRail }) {
  const styles = useStyles();
  const narrow = useWindowDimensions().width < 360;
  const color = focused ? 'accent' : 'muted';

  function handlePress() {
    // A list hears this, and goes back to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!focused) navigation.navigate(name);
  }

  return (
    <Touchable
      // VoiceOver gives a "tab" no trait.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={focused}
      label={unread > 0 ? `${name}, ${unread} unread` : name}
      onPress={handlePress}
      style={[
        styles.tab,
        inRail ? styles.railTab : styles.barTab,
        inRail && focused && styles.railTabFocused,
      ]}
    >
      <Icon name={focused ? `${ICONS[name]}Active` : ICONS[name]} size={24} color={color} />
      <Text
        variant="badge"
        color={color}
        allowFontScaling={false}
        style={[styles.label, narrow && styles.narrowLabel]}
      >
        {name}
      </Text>
      {unread > 0 && (
        <Text variant="badge" color="onSolid" allowFontScaling={false} style={styles.badge}>
          {unread > 99 ? '99+' : unread}
        </Text>
      )}
    </Touchable>
  );
});

/** The tabs: a bar at the foot of a phone, a rail at the side of a wide screen. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const inRail = useWide();
  const unread = useUnreadCount();
  const frame = inRail
    ? [styles.rail, { paddingTop: insets.top + space.row, marginLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View role="navigation" style={[styles.frame, frame]}>
      {inRail && <AppMark size={40} />}
      <View role="tablist" style={inRail ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            navigation={navigation}
            route={route}
            focused={index === state.index}
            unread={route.name === 'Notifications' ? unread : 0}
            inRail={inRail}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderColor: colors.line, backgroundColor: colors.card },
  bar: { borderTopWidth: 1 },
  barTabs: { flexDirection: 'row', justifyContent: 'center' },
  barTab: { flex: 1, maxWidth: 156, height: size.tabBar },
  rail: { alignItems: 'center', gap: space.block, paddingHorizontal: 8, borderRightWidth: 1 },
  railTabs: { gap: 4 },
  railTab: { width: 88, height: 64, borderRadius: radius.field },
  railTabFocused: { backgroundColor: colors.accentWash },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 1 },
  // "Notifications" needs a little of its neighbours' room when there are five tabs.
  label: { fontSize: 11, marginHorizontal: -4 },
  narrowLabel: { fontSize: 10 },
  badge: {
    position: 'absolute',
    top: 4,
    left: '54%',
    minWidth: 18,
    paddingHorizontal: 5,
    fontSize: 11,
    lineHeight: 18,
    textAlign: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.dangerSolid,
  },
}));
