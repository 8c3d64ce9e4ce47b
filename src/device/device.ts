import type { Notification } from '@vialtrail/core/contract/live';
import type { ComponentType } from 'react';

/** Small values in the keychain. Keys hold only letters, digits, `.`, `-` and `_`. */
export interface Secrets {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A picture to show or upload. Its address lasts only while the app runs: store a kept name. */
export interface Picture {
  uri: string;
  mimeType: 'image/png' | 'image/jpeg';
}

/** Files that outlast a restart. They go by name, because an update moves the app's folder. */
export interface DurableFiles {
  /** Copies a picture into lasting storage and gives its name there. */
  keepPicture(picture: Picture): Promise<string>;
  /** Null when no picture has that name. */
  openPicture(name: string): Promise<Picture | null>;
  /** What `FormData.append` takes for a kept picture or a picked file. */
  uploadPart(file: { uri: string; mimeType: string }): Promise<Blob>;
  /** Null when no file has that name. Rejects when there is one and it cannot be read. */
  readText(name: string): Promise<string | null>;
  /** After a crash, a read gives the whole old text or the whole new text. */
  writeText(name: string, text: string): Promise<void>;
  /** Does nothing when no file has that name. */
  remove(name: string): Promise<void>;
}

export interface TextDocument {
  /** With its extension. */
  fileName: string;
  mimeType: string;
  text: string;
}

export interface HtmlDocument {
  /** A whole page, with its pictures as data URIs. */
  html: string;
  landscape?: boolean;
  /** In points, where the page's CSS asks for other than half an inch. iOS cannot read it there. */
  sideMargin?: number;
}

/** Each call also resolves when the person closes the system's sheet without using it. */
export interface Documents {
  shareText(document: TextDocument): Promise<void>;
  sharePdf(document: HtmlDocument & { fileName: string }): Promise<void>;
  print(document: HtmlDocument): Promise<void>;
}

export type AlertSubject = Notification['subject'];
export type LocalAlert = Pick<Notification, 'id' | 'title' | 'body' | 'subject'>;

export interface DailyReminder extends Omit<LocalAlert, 'id'> {
  /** On the device's own clock. */
  hour: number;
  minute: number;
}

/** Alerts that the device raises itself. No push service is involved. */
export interface LocalAlerts {
  /** Asks the first time, and says whether alerts may be shown. */
  requestPermission(): Promise<boolean>;
  show(alert: LocalAlert): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that stops listening. */
  onTap(handler: (subject: AlertSubject) => void): () => void;
  /** Replaces the reminder; null cancels it. */
  setDailyReminder(reminder: DailyReminder | null): Promise<void>;
}

/** One pen stroke, in points from the pad's top left corner and milliseconds. */
export type Stroke = { x: number; y: number; time: number }[];

/** A PNG of dark ink on white, with the strokes that can draw it again on a pad. */
export interface Signature extends Picture {
  strokes: Stroke[];
}

/** A pad keeps one size. To resize or clear it, mount a new one. */
export interface SignaturePadProps {
  width: number;
  height: number;
  initialStrokes: Stroke[];
  /** Called after every stroke. */
  onDrawn: (signature: Signature) => void;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  /** YYYY-MM-DD or HH:mm, in no time zone; empty until one is chosen. */
  value: string;
  onChange: (value: string) => void;
}

/** All that the app needs of its device. The entry point hands one to `App`. */
export interface Device {
  secrets: Secrets;
  files: DurableFiles;
  documents: Documents;
  alerts: LocalAlerts;
  /** Removes the cached pictures, exports and alerts of a sign-in. Durable files are spared. */
  clearTraces(): Promise<void>;
  SignaturePad: ComponentType<SignaturePadProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
