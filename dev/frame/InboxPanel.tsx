import type { InboxMessage } from '../dev-api';
import { usePolledJson } from './usePolledJson';

const visibleMessageCount = 4;

export function InboxPanel() {
  const [messages = []] = usePolledJson<InboxMessage[]>('/dev/messages');
  return (
    <section>
      <h2>Inbox</h2>
      {messages.slice(0, visibleMessageCount).map(({ id, subject, to }) => (
        <a key={id} href={`/dev/inbox?id=${id}`} target="inbox">
          {subject}
          <small>To {to}</small>
        </a>
      ))}
      <a href="/dev/inbox" target="inbox">
        Open the inbox ({messages.length})
      </a>
    </section>
  );
}
