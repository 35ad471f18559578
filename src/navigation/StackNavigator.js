import { CardStyleInterpolators, createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { settleSignIn } from '../state/account/account';
import { later } from './later';
import { screenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

const DetailScreen = later('DetailScreen');
const EditorFormScreen = later('EditorFormScreen');
const ImportScreen = later('ImportScreen');
const PrivacyScreen = later('PrivacyScreen');
const SignInScreen = later('SignInScreen');

// With no animation, the navigator would turn the swipe off, and nothing would follow the finger.
const BACK_SWIPE = {
  gestureEnabled: true,
  cardStyleInterpolator: CardStyleInterpolators.forHorizontalIOS,
};

const byItem = ({ params }) => params.id;

export const StackNavigator = memo(function StackNavigator() {
  const still = useReducedMotion() || Platform.OS === 'web';
  return (
    <Stack.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        animation: still ? 'none' : 'default',
        ...(still && Platform.OS === 'ios' && BACK_SWIPE),
        // Otherwise a screen that is pushed over Sign in becomes a modal too.
        presentation: 'card',
        // A detached list loses its place, and on web an unbounded card does not scroll.
        detachPreviousScreen: false,
        cardStyle: styles.card,
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Detail"
        component={DetailScreen}
        getId={byItem}
        options={{ title: 'Opportunity' }}
      />
      <Stack.Screen
        name="EditorForm"
        component={EditorFormScreen}
        getId={byItem}
        options={{ title: 'Editor' }}
      />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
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
