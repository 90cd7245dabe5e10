import type { Storage } from 'redux-persist';
import type { Shelf } from './Shelf';
import type { StorageFault } from './statusSlice';
import { throttled } from './throttled';

const SAVE_INTERVAL_MS = 100;

export type Slice = Record<string, unknown>;

/** Turns a slice into the values that are stored, and back. */
export interface Layout {
  split(slice: Slice): Slice;
  join(stored: Slice): Slice;
}

/**
 * A redux-persist storage that gives each key of a slice a value of its own, and writes only those
 * that changed. A key that could not be read therefore stays as it is until there is something real
 * to put there.
 */
export class SliceStorage implements Storage {
  private written: Slice;
  private latest?: Slice;
  private writing = Promise.resolve(true);
  private readonly saveSoon = throttled(() => void this.save(), SAVE_INTERVAL_MS);

  constructor(
    private readonly shelf: Shelf,
    private readonly name: string,
    initialState: object,
    private readonly onFault: (fault: StorageFault) => void,
    private readonly layout?: Layout,
  ) {
    this.written = { ...initialState };
  }

  async getItem(): Promise<Slice> {
    const prefix = `${this.name}/`;
    const slice: Slice = {};
    try {
      const { values, failed } = await this.shelf.read(await this.shelf.keys(prefix));
      for (const [key, value] of values) slice[key.slice(prefix.length)] = value;
      if (failed.length > 0) this.onFault('read');
    } catch {
      this.onFault('read');
    }
    Object.assign(this.written, slice);
    return this.layout?.join(slice) ?? slice;
  }

  setItem(_key: string, slice: Slice): Promise<void> {
    this.latest = { ...slice };
    delete this.latest._persist;
    this.saveSoon();
    return Promise.resolve();
  }

  removeItem(): Promise<void> {
    return this.setItem(this.name, {});
  }

  /** Writes whatever is outstanding, a failed write included. Tells whether all is now stored. */
  save(): Promise<boolean> {
    this.writing = this.writing.then(async () => {
      const { latest, written, layout } = this;
      const wanted = latest ? (layout?.split(latest) ?? latest) : written;
      const changed = Object.keys({ ...written, ...wanted }).filter(
        key => wanted[key] !== written[key],
      );
      try {
        await this.shelf.write(
          Object.fromEntries(changed.map(key => [`${this.name}/${key}`, wanted[key]])),
        );
        this.written = wanted;
        return true;
      } catch {
        this.onFault('write');
        return false;
      }
    });
    return this.writing;
  }
}
