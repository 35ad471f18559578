// Every screen but the Feed. In a browser they are a script of their own, fetched behind the Feed.
export { PrivacyScreen } from '../screens/account/PrivacyScreen';
export { ProfileScreen } from '../screens/account/ProfileScreen';
export { SignInScreen } from '../screens/account/SignInScreen';
export { DetailScreen } from '../screens/DetailScreen';
export { EditorFormScreen } from '../screens/editor/EditorFormScreen';
export { EditorListScreen } from '../screens/editor/EditorListScreen';
export { ImportScreen } from '../screens/editor/ImportScreen';
export { FavoritesScreen } from '../screens/FavoritesScreen';
export { NotificationsScreen } from '../screens/NotificationsScreen';
