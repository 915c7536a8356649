import NetInfo from '@react-native-community/netinfo';
import type {SystemEvents} from '@interfaces/events';

// By default NetInfo polls a Google server to test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

export const onReconnect: SystemEvents['onReconnect'] = listener => {
  let wasDisconnected = false;
  return NetInfo.addEventListener(({isConnected}) => {
    if (isConnected === null) {
      return;
    }
    if (isConnected && wasDisconnected) {
      listener();
    }
    wasDisconnected = !isConnected;
  });
};
