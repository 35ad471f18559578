// Everything that the first screen does not need. See later.js.
export { QuestionHost } from '../components/QuestionHost';
export { ToastHost } from '../components/ToastHost';
export { DetailScreen } from '../screens/DetailScreen';
export { EditorFormScreen } from '../screens/EditorFormScreen';
export { EditorListScreen } from '../screens/EditorListScreen';
export { FavoritesScreen } from '../screens/FavoritesScreen';
export { NotificationsScreen } from '../screens/NotificationsScreen';
export { PrivacyScreen } from '../screens/PrivacyScreen';
export { ProfileScreen } from '../screens/ProfileScreen';
export { SetupScreen } from '../screens/SetupScreen';
export { SignInScreen } from '../screens/SignInScreen';
