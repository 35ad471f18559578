import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform, Text } from 'react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';
import App from '../../App';
import { Screen } from '../../src/components/ui/layout/Screen';
import { ScrollBody } from '../../src/components/ui/layout/ScrollBody';
import { useReducedMotion } from '../../src/hooks/useReducedMotion';
import { renderOnPhone } from '../support/phone/renderOnPhone.js';

const isIos = Platform.OS === 'ios';

test('a form’s footer stays above the keyboard', async () => {
  renderOnPhone(
    <Screen>
      <ScrollBody footer={<Text>Publish</Text>} />
    </Screen>,
  );
  const page = screen.UNSAFE_getAllByProps({ role: 'main' }).at(-1);
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(async () => fireEvent(page, 'layout', { persist() {}, nativeEvent: { layout } }));
  await act(async () =>
    DeviceEventEmitter.emit(isIos ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: 508, height: 336 },
    }),
  );
  expect(page).toContainElement(screen.getByText('Publish'));
  expect(page).toHaveStyle({ paddingBottom: 336 });
});

test('with Reduce Motion on, iOS keeps its back swipe', async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Linking.getInitialURL.mockResolvedValueOnce('foothold://privacy');
  render(<App />);
  await screen.findByText('No tracking');
  await act(async () => useReducedMotion.setState(true, true));
  expect(screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props.enabled).toBe(isIos);
}, 300_000);
