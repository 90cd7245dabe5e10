import type { Tokens } from '@corkloom/core';
import type { FileFolder, Media } from './files';
import type { Reminders } from './reminders';

export type Unsubscribe = () => void;

/** The part of async-storage that the app uses. `setMany` is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Secrets {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens | null): Promise<void>;
}

/** Other running copies of the app that share its storage: in a browser, its other tabs. */
export interface Tabs {
  exclusively<T>(lockName: string, task: () => Promise<T>): Promise<T>;
  tell(message: object): void;
  listen(listener: (message: object) => void): Unsubscribe;
}

export interface Lifecycle {
  /** The network came or went, or the app returned to the front. */
  onWake(listener: () => void): Unsubscribe;
  onLeave(listener: () => void): Unsubscribe;
  /** Has a browser ask before it closes or reloads the page, while that would lose something. */
  guardLeaving?(wouldLose: () => boolean): Unsubscribe;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export type HapticCue = 'lift' | 'tick' | 'drop' | 'menu' | 'complete';

export interface Haptics {
  play(cue: HapticCue): void;
}

export interface PickedDocument {
  name: string;
  bytes: number;
  readText(): Promise<string>;
}

export interface OutgoingDocument {
  name: string;
  mimeType: string;
  data: string;
  encoding: 'utf8' | 'base64';
}

export interface Documents {
  /** Null when the person cancels. */
  pick(): Promise<PickedDocument | null>;
  save(document: OutgoingDocument): Promise<void>;
  /** Offers a page as paper or a PDF: a phone's share sheet, or a browser's print dialog. */
  print(page: { name: string; html: string }): Promise<void>;
}

export interface OwnerPrompt {
  title: string;
  cancel: string;
  /** What the system files the check under. */
  account: string;
}

/** The device's passcode or biometric check. Either step rejects when it is cancelled or fails. */
export interface OwnerCheck {
  /** Gives the key for `verify`, or null where the device has no such check. */
  enrol(prompt: OwnerPrompt, earlierKey?: string): Promise<string | null>;
  verify(key: string, prompt: OwnerPrompt): Promise<boolean>;
}

export interface Locale {
  preferredLanguages(): string[];
  /** Tells the system the language and its direction. A phone restarts, after `beforeRestart`. */
  apply(language: string, direction: 'ltr' | 'rtl', beforeRestart: () => Promise<void>): void;
}

/** What the store and sync need from the device. */
export interface SyncDevice {
  storage: KeyValueStorage;
  secrets: Secrets;
  tabs: Tabs;
  lifecycle: Lifecycle;
  folder(name: string): FileFolder;
}

export interface Device extends SyncDevice {
  clipboard: Clipboard;
  haptics: Haptics;
  documents: Documents;
  media: Media;
  reminders: Reminders;
  ownerCheck: OwnerCheck;
  locale: Locale;
}
