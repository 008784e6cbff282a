import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

import type { LocationService } from './location';
import type { MapProps } from './map';
import type { PushGateway } from './push';

export type Unsubscribe = () => void;

/** The Keychain or Keystore. A failed read rejects; only a missing token is null. */
export interface SecureStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and each change. `probeUrl` tests reachability. */
  subscribe(probeUrl: string, listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Runs `task` when the system wakes the app for a background fetch. */
  onBackgroundFetch(task: () => Promise<void>): Unsubscribe;
}

export type PhotoSource = 'camera' | 'library';
export type PhotoResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

export interface PhotoService {
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Returns the URI of a temporary JPEG whose longer side is at most `maxSizePx`. */
  resizePhoto(uri: string, maxSizePx: number): Promise<string>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}

export interface FileStorage {
  /** Copies `uri` to storage that the system never purges. Store `fileName`, not a URI. */
  saveDurableFile(uri: string, fileName: string): Promise<void>;
  getDurableUri(fileName: string): string;
  deleteDurableFile(fileName: string): Promise<void>;
  /** Returns the file at `uri` as a `FormData` part, or null if it no longer exists. */
  getFormPart(uri: string): Promise<Blob | null>;
  /** Returns the URI of a new temporary file. */
  writeTemporaryFile(fileName: string, content: Uint8Array): Promise<string>;
  /** Deletes the temporary files, such as exports, and downloaded photos, where those are on disk. */
  clearCache?(): Promise<void>;
}

/** Each method resolves when the share sheet closes, also when the user cancels it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareViewAsImage(view: RefObject<View | null>, fileName: string): Promise<void>;
}

export interface Links {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
}

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface LocalNotifications {
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, at: Date): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also delivers a press that happened before `listener` was added, as on a cold start. */
  onPress(listener: (data: NotificationData) => void): Unsubscribe;
}

/** Opens when mounted. Calls exactly one of `onSelect` and `onCancel`. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect: (value: Date) => void;
  onCancel: () => void;
}

export interface CrashReporter {
  /** Never throws. */
  reportError(error: Error): void;
}

export interface FetchInit extends RequestInit {
  /** Receives the fraction of a `FormData` body that has been sent, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

/** Everything outside JavaScript that the app uses. The entry point supplies it. */
export interface DeviceServices {
  /** The server address from the build's configuration, or the empty string. */
  defaultServerUrl: string;
  /** The phone's language, such as `id`. */
  languageCode: string;
  fetch: (url: string, init: FetchInit) => Promise<Response>;
  secureStore: SecureStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  location: LocationService;
  photos: PhotoService;
  documents: DocumentPicker;
  files: FileStorage;
  sharing: Sharing;
  links: Links;
  notifications: LocalNotifications;
  push: PushGateway;
  crashReporter: CrashReporter;
  /** Null in an Android build without a Google Maps key. */
  MapView: ComponentType<MapProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
}
