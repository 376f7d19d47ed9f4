import { useSyncExternalStore } from 'react';
import type { FakeDevice } from '../fakes/device';
import { Switch } from './Switch';

const permissionSwitches = [
  ['cameraPermission', 'Deny camera'],
  ['photosPermission', 'Deny photos'],
  ['notificationsPermission', 'Deny notifications'],
] as const;

const failureSwitches = [
  ['isNetworkSlow', 'Slow network'],
  ['dropResponses', 'Drop responses to writes'],
  ['failNotifications', 'Fail local notifications'],
  ['failPushRegistration', 'Fail push registration'],
  ['failPickers', 'Fail pickers'],
  ['failSharing', 'Fail sharing'],
] as const;

interface DevicePanelProps {
  device: FakeDevice;
  onRestart: () => void;
}

export function DevicePanel({ device, onRestart }: DevicePanelProps) {
  const state = useSyncExternalStore(device.subscribe, device.getState);
  return (
    <section>
      <h2>Phone</h2>
      <Switch
        label="Offline"
        checked={!state.isOnline}
        onChange={isOffline => device.setState({ isOnline: !isOffline })}
      />
      {permissionSwitches.map(([key, label]) => (
        <Switch
          key={key}
          label={label}
          checked={state[key] === 'denied'}
          onChange={isDenied =>
            device.setState({ [key]: isDenied ? 'denied' : 'granted' })
          }
        />
      ))}
      {failureSwitches.map(([key, label]) => (
        <Switch
          key={key}
          label={label}
          checked={state[key]}
          onChange={isFailing => device.setState({ [key]: isFailing })}
        />
      ))}
      <button onClick={onRestart}>Restart the app</button>
    </section>
  );
}
