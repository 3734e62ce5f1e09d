import NetInfo from '@react-native-community/netinfo';
import type {Device} from './device';

export function phoneConnectivity(apiUrl: string): Device['watchConnectivity'] {
  // By default the library polls a Google address. Configuring drops listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/reachable`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });
  return onChange => {
    let last = '';
    // Android also reports every change in signal strength.
    return NetInfo.addEventListener(({type, isConnected, isInternetReachable}) => {
      const state = [type, isConnected, isInternetReachable].join();
      if (state !== last) onChange();
      last = state;
    });
  };
}
