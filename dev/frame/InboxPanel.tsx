import type { InboxMessage } from '../dev-api';
import { InboxRow } from './InboxRow';
import { usePolledJson } from './usePolledJson';

const visibleMessageCount = 4;

export function InboxPanel() {
  const [messages = []] = usePolledJson<InboxMessage[]>('/dev/messages');
  return (
    <section>
      <h2>Inbox</h2>
      {messages.slice(0, visibleMessageCount).map(message => (
        <InboxRow key={message.id} message={message} />
      ))}
      <a href="/dev/inbox" target="inbox">
        Open the inbox ({messages.length})
      </a>
    </section>
  );
}
