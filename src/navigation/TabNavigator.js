import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/content/Icon';
import { themedStyles, useColors } from '../components/ui/theming';
import { fonts, size } from '../config/theme';
import { EditorListScreen } from '../screens/editor/EditorListScreen';
import { FavoritesScreen } from '../screens/FavoritesScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { useUnreadCount } from '../state/notices/notices';
import { useIsEditor } from '../state/account/profile';
import { screenLayout } from './screenLayout';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 58;

const withIcon = (icon) => ({
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  ),
});

const withUnread = (count) =>
  count > 0 && {
    tabBarBadge: count > 99 ? '99+' : count,
    tabBarAccessibilityLabel: `Notifications, ${count} unread`,
  };

const renderTabBar = (props) => (
  <View role="navigation">
    <BottomTabBar {...props} />
  </View>
);

export function TabNavigator() {
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const unread = useUnreadCount();
  const isEditor = useIsEditor();

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: [styles.label, width < 360 && styles.narrowLabel],
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingHorizontal: Math.max(0, (width - size.column) / 2),
        },
      }}
    >
      <Tab.Screen name="Feed" component={FeedScreen} options={withIcon('compass')} />
      <Tab.Screen
        name="Favorites"
        getComponent={() => FavoritesScreen}
        options={withIcon('heart')}
      />
      <Tab.Screen
        name="Notifications"
        getComponent={() => NotificationsScreen}
        options={{ ...withIcon('notifications'), ...withUnread(unread) }}
      />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} options={withIcon('person')} />
      {isEditor && (
        <Tab.Screen
          name="Editor"
          getComponent={() => EditorListScreen}
          options={withIcon('create')}
        />
      )}
    </Tab.Navigator>
  );
}

const useStyles = themedStyles((colors) => ({
  // "Notifications" needs the tab's padding too when there are five tabs.
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    marginHorizontal: -8,
    maxWidth: 96,
  },
  narrowLabel: { fontSize: 10 },
  badge: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    color: colors.onSolid,
    backgroundColor: colors.dangerSolid,
  },
}));
