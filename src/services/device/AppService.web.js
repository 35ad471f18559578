import { Linking } from 'react-native';

export const AppService = {
  holdSplash() {},

  hideSplash() {},

  linkPrefixes: () => [],

  wasOpenedByLink: () => window.location.pathname !== '/',

  // expo-linking would replace the app's own tab.
  openLink: (url) => Linking.openURL(url),

  tapLightly() {},

  reachableUrl: (url) => url,

  askBeforeClosing() {
    const handleUnload = (event) => event.preventDefault();
    window.addEventListener('beforeunload', handleUnload);
    return () => window.removeEventListener('beforeunload', handleUnload);
  },
};
