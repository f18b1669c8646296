import type { ComponentType } from 'react';

export interface SecureStorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Identifies what a tap on a notification opens. */
export interface NotificationTarget {
  eventId?: string | null;
  reportId?: string | null;
  scheduleItemId?: string | null;
}

export interface LocalNotification {
  id: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

type Unsubscribe = () => void;

export interface NotificationAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  listScheduled(): Promise<LocalNotification[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes both scheduled and displayed notifications. */
  clearAll(): Promise<void>;
  /** Resolves to null where the device cannot receive pushes. */
  getPushToken(): Promise<PushToken | null>;
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface HapticsAdapter {
  playSelection(): void;
  playResult(result: 'success' | 'warning' | 'error'): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  label: string;
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DateTimePickerAdapter {
  /** A dialog opens itself when mounted; an inline picker needs a surrounding sheet. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

export interface WebViewProps {
  url: string;
  onLoad(): void;
  onError(): void;
}

/** The capabilities of a phone that a browser lacks. */
export interface DeviceAdapters {
  secureStorage: SecureStorageAdapter;
  notifications: NotificationAdapter;
  haptics: HapticsAdapter;
  dateTimePicker: DateTimePickerAdapter;
  WebView: ComponentType<WebViewProps>;
  shareText(text: string): Promise<void>;
}
