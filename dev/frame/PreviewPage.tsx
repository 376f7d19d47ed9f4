import { useState } from 'react';
import { createTestSession, type TestAccount } from '../dev-api';
import type { FakeDevice } from '../fakes/device';
import { appPagePath, pendingLoginStorageKey } from '../protocol';
import { DevicePanel } from './DevicePanel';
import { InboxPanel } from './InboxPanel';
import { LoginPanel } from './LoginPanel';
import { OutputPanel } from './OutputPanel';
import { ServerPanel } from './ServerPanel';

// frame.css draws the phone's body above this width.
const isFramed = matchMedia('(min-width: 601px)').matches;

export function PreviewPage({ device }: { device: FakeDevice }) {
  const [launchCount, setLaunchCount] = useState(0);
  const restartApp = () => setLaunchCount(count => count + 1);

  async function signIn(account: TestAccount) {
    const session = await createTestSession(location.origin, account);
    localStorage.setItem(pendingLoginStorageKey, JSON.stringify(session));
    restartApp();
    scrollTo(0, 0);
  }

  return (
    <>
      <main>
        <iframe
          key={launchCount}
          title="Readdress"
          src={isFramed ? `${appPagePath}?notch` : appPagePath}
        />
      </main>
      <aside aria-label="Preview controls">
        <h1>Readdress preview</h1>
        <LoginPanel onSignIn={signIn} />
        <InboxPanel />
        <DevicePanel device={device} onRestart={restartApp} />
        <ServerPanel />
        <OutputPanel device={device} />
      </aside>
    </>
  );
}
