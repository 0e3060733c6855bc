export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `title` and `body` are plain text. */
export interface NotificationContent {
  id: string;
  itemId: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends NotificationContent {
  /** Milliseconds since the epoch. */
  fireAt: number;
}

export interface Notifications {
  /** Android reports `denied`, not `undetermined`, before the first request. */
  getPermission(): Promise<NotificationPermission>;
  /** Prompts if the system still allows it, and otherwise returns the current permission. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Creates or renames the Android channel. Must precede `schedule` and `display`. */
  configureChannel(channelName: string): Promise<void>;
  /** On Android the list can include notifications whose system alarm has been lost. */
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. Rejects if `fireAt` is in the past. */
  schedule(notification: ScheduledNotification): Promise<void>;
  /** Cancels pending notifications. Displayed notifications stay. */
  cancel(ids: readonly string[]): Promise<void>;
  display(notification: NotificationContent): Promise<void>;
  /** Reports each press once, including one that launched the app. Returns the unsubscriber. */
  addPressListener(listener: (itemId: string) => void): () => void;
}
