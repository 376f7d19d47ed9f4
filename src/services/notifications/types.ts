export interface LocalNotification {
  /** The request that a tap opens. A later notification for the same request replaces this one. */
  requestId: string;
  title: string;
  body: string;
  /** Translated name of the Android notification channel, shown in the system settings. */
  channelName: string;
}

export interface LocalNotificationService {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes every notification of the app from the notification centre. */
  clearNotifications(): Promise<void>;
  /**
   * Reports taps, including one that launched the app or arrived before any
   * listener subscribed. Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (requestId: string) => void): () => void;
}
