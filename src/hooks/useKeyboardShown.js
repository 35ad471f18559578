import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener) {
  const events = ['keyboardDidShow', 'keyboardDidHide'];
  const subscriptions = events.map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const useKeyboardShown = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
