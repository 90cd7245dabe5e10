/** A file that someone chose, at an address that may not outlive this run of the app. */
export interface ChosenFile {
  uri: string;
  name: string;
  mimeType: string;
  bytes: number;
}

export function chosenFileOf(file: File): ChosenFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, bytes: file.size };
}

export interface Picture extends ChosenFile {
  /** Width over height. */
  aspectRatio: number;
}

export type PictureSource = 'camera' | 'gallery';

export const PICTURE_SIDE = 2000;
export const PICTURE_QUALITY = 0.8;

type Pixels = Record<'width' | 'height', number>;

/** The size that a picture is stored at. A small one is not enlarged. */
export function shrunk({ width, height }: Pixels): Pixels {
  const scale = Math.min(1, PICTURE_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The camera is not allowed, or there is none. */
export class CameraRefused extends Error {}

/** Choosing gives null when the person cancels. */
export interface Media {
  hasCamera: boolean;
  choosePicture(source: PictureSource): Promise<ChosenFile | null>;
  chooseFile(): Promise<ChosenFile | null>;
  /** Makes an upright JPEG of at most `PICTURE_SIDE`, without metadata. Rejects what it cannot decode. */
  shrink(uri: string): Promise<Pick<Picture, 'uri' | 'bytes' | 'aspectRatio'>>;
  /** A stored picture as a `data:` address, for a page that leaves the app. */
  embed(uri: string): Promise<string>;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** With a share from 0 to 1. */
  onProgress: (share: number) => void;
}

/** Whatever the server said, a refusal included. A transfer rejects only when no answer came. */
export interface Answer {
  status: number;
  contentType: string;
  text: string;
}

export type FileLabel = Pick<ChosenFile, 'name' | 'mimeType'>;

/** One account's files on this device, each under a key. */
export interface FileFolder {
  keys(): Promise<string[]>;
  has(key: string): Promise<boolean>;
  /** Moves a chosen file in. */
  keep(key: string, uri: string): Promise<void>;
  /** Copies one in, and leaves it where it is. */
  copy(key: string, uri: string): Promise<void>;
  /** An address that an image view can show. */
  pictureUri(key: string): Promise<string>;
  /** Posts the fields and then the file, as multipart. */
  upload(key: string, fields: Record<string, string>, transfer: Transfer): Promise<Answer>;
  /** Keeps the body only if all of it came and `isFile` holds. */
  download(key: string, transfer: Transfer): Promise<Answer>;
  /** Hands the file to the system: a viewer on a phone, the downloads in a browser. */
  open(key: string, label: FileLabel): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** The server never answers with a page, but a Wi-Fi sign-in does, with a 200. */
export function isFile({ status, contentType }: Omit<Answer, 'text'>): boolean {
  return status === 200 && !contentType.startsWith('text/html');
}
