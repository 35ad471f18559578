import NetInfo from '@react-native-community/netinfo';

// The default reachability check calls Google. Our own calls show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

let connected = true;

export const NetworkService = {
  isConnected: () => connected,

  onChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => {
      connected = isConnected !== false;
      listener();
    }),

  /** iOS does not report changes that happen while the app is in the background. */
  recheck: () => NetInfo.refresh(),
};
