import type { ApiClient } from '../api/ApiClient';
import type { FileFolder, FileLabel } from '../device/files';
import { transfer } from './transfer';

export type PictureSize = 'thumbnail' | 'full';

const THUMBNAIL = '-thumbnail';

interface FileCacheParts {
  api: ApiClient;
  folder: FileFolder;
  stopped: AbortSignal;
}

function keyOf(path: string, size: PictureSize): string {
  return size === 'full' ? path : path + THUMBNAIL;
}

/** Reads stored files from the device, fetching each from the server the first time. */
export class FileCache {
  private readonly uris = new Map<string, string>();
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(private readonly parts: FileCacheParts) {}

  /** What can be shown without waiting: the wanted size if it has been loaded, or else the other. */
  peek(path: string, size: PictureSize): string | undefined {
    const { uris } = this;
    return uris.get(keyOf(path, size)) ?? uris.get(path) ?? uris.get(path + THUMBNAIL);
  }

  /** A whole picture on the device needs no thumbnail, and a thumbnail stands in for it offline. */
  async loadPicture(path: string, size: PictureSize): Promise<void> {
    const isLoaded = (): boolean => this.uris.has(path) || this.uris.has(keyOf(path, size));
    for (const key of [path, path + THUMBNAIL]) {
      if (!isLoaded() && (await this.parts.folder.has(key))) await this.locate(key);
    }
    if (!isLoaded()) await this.locate(await this.fetch(path, size));
  }

  async open(path: string, label: FileLabel): Promise<void> {
    await this.parts.folder.open(await this.fetch(path, 'full'), label);
  }

  /** Removes the local copies of every other file. */
  async keepOnly(paths: ReadonlySet<string>): Promise<void> {
    const { folder } = this.parts;
    const others = (await folder.keys()).filter(key => !paths.has(key.replace(THUMBNAIL, '')));
    for (const key of others) this.uris.delete(key);
    await Promise.all(others.map(key => folder.remove(key)));
  }

  private async locate(key: string): Promise<void> {
    if (this.uris.has(key)) return;
    const uri = await this.parts.folder.pictureUri(key);
    this.uris.set(key, this.uris.get(key) ?? uri);
  }

  private async fetch(path: string, size: PictureSize): Promise<string> {
    const key = keyOf(path, size);
    const url = size === 'full' ? `/files/${path}` : `/files/${path}?size=thumbnail`;
    if (!this.downloads.has(key)) {
      const download = this.download(key, url).finally(() => this.downloads.delete(key));
      this.downloads.set(key, download);
    }
    await this.downloads.get(key);
    return key;
  }

  private async download(key: string, url: string): Promise<void> {
    const { folder } = this.parts;
    if (!(await folder.has(key)))
      await transfer(this.parts, url, request => folder.download(key, request));
  }
}
