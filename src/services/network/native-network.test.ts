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
  createNativeNetworkMonitor('https://api.example.com').subscribe(isOnline =>
    reports.push(isOnline),
  );
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  for (const [isConnected, isInternetReachable] of states) {
    emitState?.({ isConnected, isInternetReachable } as NetInfoState);
  }
  return reports;
}

test('probes only the Readdress server', () => {
  createNativeNetworkMonitor('https://api.example.com');
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/healthz',
      useNativeReachability: false,
    }),
  );
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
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
