import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWide } from '../hooks/useWide';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { EditorListScreen } from '../screens/editor/EditorListScreen';
import { FavoritesScreen } from '../screens/FavoritesScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { useIsEditor } from '../state/account/profile';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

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
      <Tab.Screen name="Favorites" getComponent={() => FavoritesScreen} />
      <Tab.Screen name="Notifications" getComponent={() => NotificationsScreen} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
      {isEditor && <Tab.Screen name="Editor" getComponent={() => EditorListScreen} />}
    </Tab.Navigator>
  );
}
