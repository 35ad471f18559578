import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from '../components/useReducedMotion';
import { settleSignIn } from '../state/account';
import { later } from './later';
import { screenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();
const DetailScreen = later('DetailScreen');
const EditorFormScreen = later('EditorFormScreen');
const PrivacyScreen = later('PrivacyScreen');
const SignInScreen = later('SignInScreen');

const byItem = ({ params }) => params.id;

export function StackNavigator() {
  const still = useReducedMotion() || Platform.OS === 'web';
  return (
    <Stack.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        animation: still ? 'none' : 'default',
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
}

const styles = StyleSheet.create({ card: { flex: 1 } });
