import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { deviceStorageKey, networkFaultCookies } from '../protocol';

function setCookie(cookie: string, isSet: boolean) {
  document.cookie = `${cookie}; path=/; max-age=${isSet ? 86_400 : 0}`;
}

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
    setCookie(networkFaultCookies.offline, !state.isOnline);
    setCookie(networkFaultCookies.slowNetwork, state.isNetworkSlow);
    setCookie(networkFaultCookies.droppedResponses, state.dropResponses);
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
