import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { themedStyles, useColors } from '../components/theming';
import { fonts, size } from '../config/theme';
import { FeedScreen } from '../screens/FeedScreen';
import { useUnreadCount } from '../state/notices';
import { useIsEditor } from '../state/profile';
import { later } from './later';
import { screenLayout } from './screenLayout';

const Tab = createBottomTabNavigator();
const FavoritesScreen = later('FavoritesScreen');
const NotificationsScreen = later('NotificationsScreen');
const ProfileScreen = later('ProfileScreen');
const EditorListScreen = later('EditorListScreen');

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

export function TabNavigator() {
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const unread = useUnreadCount();
  const isEditor = useIsEditor();

  return (
    <Tab.Navigator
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
      <Tab.Screen name="Favorites" component={FavoritesScreen} options={withIcon('heart')} />
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ ...withIcon('notifications'), ...withUnread(unread) }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={withIcon('person')} />
      {isEditor && (
        <Tab.Screen name="Editor" component={EditorListScreen} options={withIcon('create')} />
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
