import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { readMailedCode } from '../../scripts/lib/localSupabase.js';
import { SignInScreen } from '../../src/screens/account/SignInScreen';
import { AuthService } from '../../src/services/supabase/AuthService';
import { SignInService } from '../../src/services/supabase/SignInService';
import { signOut } from '../../src/state/account/account';
import { requestSignIn, useSession } from '../../src/state/account/session';
import { resumeSignIn } from '../../src/state/account/signIn/unfinishedSignIn';
import { createMember, insertItem, instance } from '../support/backend.js';
import { favoriteIds } from '../support/records.js';
import { renderOnPhone } from '../support/phone/renderOnPhone.js';

const Stack = createStackNavigator();

const openSignIn = () =>
  renderOnPhone(
    <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'SignIn' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Tabs">{() => <View />}</Stack.Screen>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

beforeAll(() => {
  // Real replies update the screen whenever they come, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => signOut());

test('a phone that closed the app for its mail app returns to the code, then saves the item', async () => {
  const [member, item] = await Promise.all([createMember(), insertItem()]);
  requestSignIn('Save this.', { saveItem: item });
  openSignIn();
  await press('Email me a code');
  await type('Email', member.email);
  await press('Send code');
  await screen.findByText('Check your email');

  screen.unmount();
  useSession.setState({ prompt: null });
  await resumeSignIn();
  openSignIn();

  await screen.findByText(item.title);
  await type('Code', await readMailedCode(instance, member.email));
  await press('Sign in');
  await waitFor(async () => expect(await favoriteIds(member)).toEqual([item.id]));
}, 300_000);

test('a sign-in right after a slow sign-out keeps its session', async () => {
  const [leaving, coming] = await Promise.all([createMember(), createMember()]);
  const winSession = async ({ email, password }) => {
    const visit = SignInService.beginVisit();
    await visit.signIn(email, password);
    return visit;
  };
  await (await winSession(leaving)).keep();
  const visit = await winSession(coming);
  await Promise.all([AuthService.signOut(), visit.keep()]);
  const { signal } = new AbortController();
  expect(await AuthService.accessToken(coming.id, { signal })).toEqual(expect.any(String));
});
