import Constants from 'expo-constants';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { createURL, getLinkingURL, openURL } from 'expo-linking';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

export const AppService = {
  holdSplash: () => preventAutoHideAsync(),

  hideSplash: () => hide(),

  linkPrefixes: () => [createURL('/'), 'foothold://'],

  // A development build is always opened by its server's address.
  wasOpenedByLink: () => !__DEV__ && Boolean(getLinkingURL()),

  openLink: (url) => openURL(url),

  tapLightly: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),

  /** In development, "localhost" means the computer that serves the app, not the phone. */
  reachableUrl(url) {
    const computer = __DEV__ && Constants.expoConfig?.hostUri?.split(':')[0];
    return computer ? url.replace(/\/\/(localhost|127\.0\.0\.1)(?=:|$)/, `//${computer}`) : url;
  },

  /** A phone gives an app no say in being closed. */
  askBeforeClosing: () => () => {},
};
