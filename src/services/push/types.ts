import type { Event, PushKind } from '../../types/api';

/** The server's live updates and pushes. */
export interface EventStream {
  /**
   * Stays connected until the returned function is called or the server ends
   * the session. Each successful connection starts with a `ready` event.
   */
  connect(sessionToken: string, onSessionEnded: () => void): () => void;
  subscribe(listener: (event: Event) => void): () => void;
}

/** Identifiers only: the app writes the text. */
export interface PushMessage {
  kind: PushKind;
  requestId: string;
}

export interface PushService {
  /** Resolves to a token for `PUT /me/push-token`. Rejects without the notification permission. */
  register(): Promise<string>;
  /** Returns the function that unsubscribes. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
