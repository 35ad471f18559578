// The device half of the push fake: PushGateway's interface for a browser.
// To simulate a refusal: localStorage['fake-push-permission'] = 'denied'
const PERMISSION = 'fake-push-permission';
const TOKEN = 'fake-push-token';

function deviceToken() {
  localStorage[TOKEN] ??= `fake-${Math.random().toString(36).slice(2)}`;
  return localStorage[TOKEN];
}

function listen(type, listener) {
  const handleEvent = (event) => listener(event.detail);
  window.addEventListener(type, handleEvent);
  return () => window.removeEventListener(type, handleEvent);
}

async function readPermission({ ask }) {
  if (ask) localStorage[PERMISSION] ??= 'granted';
  return localStorage[PERMISSION] ?? 'undetermined';
}

export const PushGateway = {
  readPermission,

  async register({ ask }) {
    const permission = await readPermission({ ask });
    if (permission !== 'granted') return { permission };
    return { permission, token: deviceToken(), platform: 'android' };
  },

  /** A 'fake-push-tap' event on window, with a payload as its detail, stands for a tap. */
  onReceive(listener) {
    const pushes = new EventSource(
      `${process.env.EXPO_PUBLIC_FAKE_PUSH_URL}/devices/${deviceToken()}`,
    );
    pushes.onmessage = ({ data }) => listener({ payload: JSON.parse(data), tapped: false });
    const stopTaps = listen('fake-push-tap', (payload) => listener({ payload, tapped: true }));
    return () => {
      pushes.close();
      stopTaps();
    };
  },

  onTokenChange: (listener) =>
    listen('fake-push-token', (token) => {
      localStorage[TOKEN] = token;
      listener(token);
    }),

  async unregister() {},

  async dismissAll() {},

  /** Stands for a visit to system settings that allows alerts, and the return to the app. */
  async openSettings() {
    localStorage[PERMISSION] = 'granted';
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
