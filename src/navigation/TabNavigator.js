import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWide } from '../hooks/useWide';
import { FeedScreen } from '../screens/FeedScreen';
import { useIsEditor } from '../state/account/profile';
import { later } from './later';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const FavoritesScreen = later('FavoritesScreen');
const NotificationsScreen = later('NotificationsScreen');
const ProfileScreen = later('ProfileScreen');
const EditorListScreen = later('EditorListScreen');

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  const wide = useWide();
  const isEditor = useIsEditor();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Favorites" component={FavoritesScreen} />
      <Tab.Screen name="Notifications" component={NotificationsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
      {isEditor && <Tab.Screen name="Editor" component={EditorListScreen} />}
    </Tab.Navigator>
  );
}
