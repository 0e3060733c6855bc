import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createId } from '../../domain/id';
import { logger } from './logger';

type PressListener = (itemId: string) => void;

const listeners = new Set<PressListener>();
const reportedPressIds = new Set<string>();
const queuedItemIds: string[] = [];

/**
 * Android can report one press both as an event and as the initial notification. pressId
 * deduplicates them; the notification id cannot, because a later alert can reuse it.
 */
export function buildPressData(itemId: string): Notification['data'] {
  return { itemId, pressId: createId() };
}

function reportPress(notification: Notification | undefined): void {
  const { itemId, pressId } = notification?.data ?? {};
  if (typeof itemId !== 'string' || typeof pressId !== 'string') return;
  if (reportedPressIds.has(pressId)) return;

  reportedPressIds.add(pressId);
  if (listeners.size === 0) queuedItemIds.push(itemId);
  for (const listener of listeners) listener(itemId);
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

/**
 * Must run in the entry file: Android starts the background handler without mounting the app, and
 * iOS emits the launching press as a foreground event whether or not it has a subscriber.
 */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export function addPressListener(listener: PressListener): () => void {
  listeners.add(listener);
  for (const itemId of queuedItemIds.splice(0)) listener(itemId);

  // Android discards a foreground event that precedes the start of the JavaScript runtime.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification))
      .catch(error => logger.logError('Reading the initial notification failed', error));
  }
  return () => {
    listeners.delete(listener);
  };
}
