import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkMonitor } from '@/adapters/network-monitor';

function collectOnlineStates(netInfoStates) {
  const onlineStates = [];

  createNetworkMonitor().subscribe((isOnline) => onlineStates.push(isOnline));
  netInfoStates.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return onlineStates;
}

beforeEach(() => jest.clearAllMocks());

test('reports each change of connection', () => {
  const states = [{ isConnected: true }, { isConnected: false }, { isConnected: true }];

  expect(collectOnlineStates(states)).toEqual([true, false, true]);
});

test('reports an unknown connection as online', () => {
  expect(collectOnlineStates([{ isConnected: null }])).toEqual([true]);
});

test('reports a repeated state once', () => {
  expect(collectOnlineStates([{ isConnected: false }, { isConnected: false }])).toEqual([false]);
});

test('ignores isInternetReachable', () => {
  expect(collectOnlineStates([{ isConnected: true, isInternetReachable: false }])).toEqual([true]);
});

test('disables the third-party reachability request', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('refreshes the state when the app returns to the foreground', () => {
  createNetworkMonitor();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('background');
  handleAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('removes the listener on unsubscribe', () => {
  const removeListener = jest.fn();

  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createNetworkMonitor().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
