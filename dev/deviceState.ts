import { useSyncExternalStore } from 'react';

import type {
  NotificationContent,
  NotificationPermission,
  ScheduledNotification,
} from '../src/services/notifications';

/** What a phone's operating system would hold. The panel and the app share it in localStorage. */
export interface DeviceState {
  isDatasetLoaded: boolean;
  clockOffsetMs: number;
  isDiskFull: boolean;
  isDatabaseSlow: boolean;
  isDatabaseUnreadable: boolean;
  isPhotoAccessDenied: boolean;
  notificationPermission: NotificationPermission;
  pendingNotifications: ScheduledNotification[];
  displayedNotifications: NotificationContent[];
}

const STORAGE_KEY = 'deviceState';
const INITIAL_STATE: DeviceState = {
  isDatasetLoaded: false,
  clockOffsetMs: 0,
  isDiskFull: false,
  isDatabaseSlow: false,
  isDatabaseUnreadable: false,
  isPhotoAccessDenied: false,
  notificationPermission: 'undetermined',
  pendingNotifications: [],
  displayedNotifications: [],
};

type Listener = (state: DeviceState, previousState: DeviceState) => void;

const listeners = new Set<Listener>();
let currentState = readStoredState();

function readStoredState(): DeviceState {
  const storedState: Partial<DeviceState> = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  return { ...INITIAL_STATE, ...storedState };
}

function refreshState(): void {
  const previousState = currentState;
  const state = readStoredState();
  currentState = state;
  listeners.forEach(listener => listener(state, previousState));
}

// The event reports writes by the other document: the panel's in the app, and the reverse.
window.addEventListener('storage', refreshState);

export function getDeviceState(): DeviceState {
  return currentState;
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readStoredState(), ...changes }));
  refreshState();
}

/** Also clears the settings cache. */
export function resetDeviceState(): void {
  localStorage.clear();
  refreshState();
}

export function addDeviceStateListener(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useDeviceState(): DeviceState {
  return useSyncExternalStore(addDeviceStateListener, getDeviceState);
}
