import NetInfo from '@react-native-community/netinfo';
import {phoneConnectivity} from './phoneConnectivity';

test('reachability is checked against our server, and only real changes wake the queue', () => {
  const onChange = jest.fn();
  phoneConnectivity('https://api.example')(onChange);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example/reachable',
      useNativeReachability: false,
    }),
  );

  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const strength of [40, 70])
    report({type: 'wifi', isConnected: true, isInternetReachable: null, details: {strength}});
  report({type: 'wifi', isConnected: true, isInternetReachable: true});
  expect(onChange).toHaveBeenCalledTimes(2);
});
