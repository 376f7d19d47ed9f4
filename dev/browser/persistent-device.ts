import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { deviceStorageKey, offlineCookie } from '../protocol';

/**
 * Returns a device whose state survives a reload and is shared, through
 * `storage` events, between the app's iframe and the controls around it.
 */
export function createPersistentDevice(): FakeDevice {
  const readState = () =>
    JSON.parse(localStorage.getItem(deviceStorageKey) ?? '{}');
  const device = createFakeDevice(readState());

  function saveState() {
    const state = device.getState();
    localStorage.setItem(deviceStorageKey, JSON.stringify(state));
    document.cookie = `${offlineCookie}; path=/; max-age=${state.isOnline ? 0 : 86_400}`;
  }

  saveState();
  device.subscribe(saveState);
  window.addEventListener('storage', event => {
    if (event.key === deviceStorageKey) {
      device.setState(readState());
    }
  });
  return device;
}
