import NetInfo from '@react-native-community/netinfo';

// The default reachability check calls Google. Our own calls show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

let online = true;

export const NetworkService = {
  isOnline: () => online,

  onChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => {
      online = isConnected !== false;
      listener();
    }),

  /** iOS does not report changes that happen while the app is in the background. */
  recheck: () => NetInfo.refresh(),
};
