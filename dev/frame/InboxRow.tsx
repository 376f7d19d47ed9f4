import { useState } from 'react';
import { requestJson, type InboxMessage } from '../dev-api';

interface InboxRowProps {
  message: InboxMessage;
}

export function InboxRow({ message: { id, subject, to } }: InboxRowProps) {
  const [outcome, setOutcome] = useState<string>();

  const bounceMessage = async () => {
    const result = await requestJson<{ outcome: string }>(
      'POST',
      `/dev/messages/${id}/bounce`,
    );
    setOutcome(result.outcome);
  };

  return (
    <div className="message">
      <a href={`/dev/inbox?id=${id}`} target="inbox">
        {subject}
        <small>To {to}</small>
      </a>
      {outcome === undefined ? (
        <button
          aria-label={`Bounce the email to ${to}`}
          onClick={bounceMessage}
        >
          Bounce
        </button>
      ) : (
        <small role="status">Bounce {outcome}</small>
      )}
    </div>
  );
}
