import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address. Our own socket already shows whether the server is in reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Tells whether the device has a network, soon after the call and at each change. Returns a function that stops. */
  watch: (listener: (isOnline: boolean) => void): (() => void) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
