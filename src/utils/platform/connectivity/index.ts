import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './types';

// By default NetInfo polls a Google address. Our own socket already shows whether the server is in reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  watch: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
