import { useSyncExternalStore } from 'react';
import type { FakeDevice } from '../fakes/device';

/** Shows what the app has handed to the notification centre and the share sheet. */
export function OutputPanel({ device }: { device: FakeDevice }) {
  const { notifications, sharedContents } = useSyncExternalStore(
    device.subscribe,
    device.getState,
  );
  const [content] = sharedContents;

  return (
    <>
      <section>
        <h2>Notifications</h2>
        {notifications.length === 0 && <p>None.</p>}
        {notifications.map(({ requestId, title, body }) => (
          <button
            key={requestId}
            onClick={() => device.tapNotification(requestId)}
          >
            {title}
            <small>{body}</small>
          </button>
        ))}
      </section>
      {content && (
        <section>
          <h2>Share sheet</h2>
          {'text' in content ? (
            <p>{`${content.subject}\n\n${content.text}`}</p>
          ) : (
            <a href={content.uri} download={content.name}>
              {content.name}
            </a>
          )}
        </section>
      )}
    </>
  );
}
