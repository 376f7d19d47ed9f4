import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNativeNetworkMonitor } from './native-network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

type Connectivity = [
  isConnected: boolean | null,
  isInternetReachable: boolean | null,
];

function collectReports(...states: Connectivity[]): boolean[] {
  const reports: boolean[] = [];
  createNativeNetworkMonitor().subscribe(isOnline => reports.push(isOnline));
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  for (const [isConnected, isInternetReachable] of states) {
    emitState?.({ isConnected, isInternetReachable } as NetInfoState);
  }
  return reports;
}

test('turns off the reachability probe', () => {
  createNativeNetworkMonitor();
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, true],
  [false, false, false],
])(
  'with isConnected %p and isInternetReachable %p, isOnline is %p',
  (isConnected, isReachable, expected) => {
    expect(collectReports([isConnected, isReachable])).toEqual([expected]);
  },
);

test('reports only changes', () => {
  expect(collectReports([true, null], [true, true], [false, false])).toEqual([
    true,
    false,
  ]);
});
