import type { ComponentType } from 'react';

export interface SecureStorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** `undetermined` as long as the system will still show its prompt. */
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

export interface ScreenReaderAdapter {
  /** Speaks `message` after any speech in progress. */
  announceMessage(message: string): void;
  /** How long this user needs to reach a control that would otherwise show for `defaultMs`. */
  getTimeoutMs(defaultMs: number): Promise<number>;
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
  /** False while another screen covers the view. */
  isFocused: boolean;
  onLoad(): void;
  onError(): void;
}

export interface QrScannerProps {
  /** Called repeatedly while a code stays in view. */
  onScan(text: string): void;
  /** The camera could not be started. */
  onError(): void;
}

export interface CameraAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  /** Fills its parent. */
  QrScanner: ComponentType<QrScannerProps>;
}

export interface PickedFile {
  /** Some document providers do not report it. */
  byteCount: number | undefined;
  /** A multipart body with the file in the field `file`. */
  formData: FormData;
}

export interface SharedFile {
  name: string;
  mediaType: string;
  content: ArrayBuffer;
}

export interface FileAdapter {
  /** Resolves to null when the user closes the picker. */
  pickFile(mediaTypes: string[]): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `pickFile` and `shareFile` made. Logs a failure instead of throwing. */
  deleteTemporaryFiles(): void;
}

/** The capabilities of a phone that a browser lacks. */
export interface DeviceAdapters {
  secureStorage: SecureStorageAdapter;
  notifications: NotificationAdapter;
  haptics: HapticsAdapter;
  screenReader: ScreenReaderAdapter;
  camera: CameraAdapter;
  files: FileAdapter;
  dateTimePicker: DateTimePickerAdapter;
  WebView: ComponentType<WebViewProps>;
  shareText(text: string): Promise<void>;
}
