import {
  check,
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import { setPlatform } from '../../../test/native/platform';
import { nativePermissions } from './native-permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

afterEach(() => jest.restoreAllMocks());

describe.each(['camera', 'notifications'] as const)('%s', name => {
  test.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ] as const)('maps the check result %s to %s', async (status, expected) => {
    jest.mocked(check).mockResolvedValue(status);
    jest.mocked(checkNotifications).mockResolvedValue({ status, settings: {} });
    expect(await nativePermissions.checkPermission(name)).toBe(expected);
  });
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
] as const)('maps the request result %s to %s', async (status, expected) => {
  jest.mocked(requestNotifications).mockResolvedValue({ status, settings: {} });
  expect(await nativePermissions.requestPushAuthorization()).toBe(expected);
});

test.each(['ios', 'android'] as const)(
  'checks the camera permission of %s',
  async platform => {
    setPlatform(platform);
    await nativePermissions.checkPermission('camera');
    expect(check).toHaveBeenLastCalledWith(`${platform}.permission.CAMERA`);
  },
);
