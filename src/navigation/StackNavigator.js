import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { DetailScreen } from '../screens/DetailScreen';
import { EditorFormScreen } from '../screens/editor/EditorFormScreen';
import ImportScreen from '../screens/editor/ImportScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { settleSignIn } from '../state/account/account';
import { screenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

const byItem = ({ params }) => params.id;

// With getComponent, a screen's code runs when the screen is first opened.
export const StackNavigator = memo(function StackNavigator() {
  const still = useReducedMotion() || Platform.OS === 'web';
  return (
    <Stack.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        animation: still ? 'none' : 'default',
        // Without an animation, the navigator would turn the back swipe off.
        gestureEnabled: Platform.OS === 'ios',
        // A detached list loses its place, and on web an unbounded card does not scroll.
        detachPreviousScreen: false,
        cardStyle: styles.card,
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Detail"
        getComponent={() => DetailScreen}
        getId={byItem}
        options={{ title: 'Opportunity' }}
      />
      <Stack.Screen
        name="EditorForm"
        getComponent={() => EditorFormScreen}
        getId={byItem}
        options={{ title: 'Editor' }}
      />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen
        name="SignIn"
        getComponent={() => SignInScreen}
        options={{
          title: 'Sign in',
          presentation: 'modal',
          animation: still ? 'none' : 'slide_from_bottom',
        }}
        listeners={{ beforeRemove: settleSignIn }}
      />
    </Stack.Navigator>
  );
});

const styles = StyleSheet.create({ card: { flex: 1 } });
