import type { Storage } from 'redux-persist';
import type { Shelf } from './Shelf';

export type Slice = Record<string, unknown>;

/** Turns a slice into the values that are stored, and back. */
export interface Layout {
  split(slice: Slice): Slice;
  join(stored: Slice): Slice;
}

interface Outstanding {
  entries: [key: string, value: unknown][];
  markWritten: () => void;
}

/**
 * A redux-persist storage that gives each key of a slice a value of its own, and offers only those
 * that changed. A key that could not be read therefore stays as it is until there is something real
 * to put there.
 */
export class SliceStorage implements Storage {
  private written: Slice;
  private latest?: Slice;

  constructor(
    private readonly shelf: Shelf,
    private readonly name: string,
    initialState: object,
    private readonly listener: { onChange: () => void; onReadFault: () => void },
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
      if (failed.length > 0) this.listener.onReadFault();
    } catch {
      this.listener.onReadFault();
    }
    Object.assign(this.written, slice);
    return this.layout?.join(slice) ?? slice;
  }

  setItem(_key: string, slice: Slice): Promise<void> {
    this.latest = { ...slice };
    delete this.latest._persist;
    this.listener.onChange();
    return Promise.resolve();
  }

  removeItem(): Promise<void> {
    return this.setItem(this.name, {});
  }

  outstanding(): Outstanding {
    const { latest, written, layout } = this;
    const wanted = latest ? (layout?.split(latest) ?? latest) : written;
    return {
      entries: Object.keys({ ...written, ...wanted })
        .filter(key => wanted[key] !== written[key])
        .map(key => [`${this.name}/${key}`, wanted[key]]),
      markWritten: () => void (this.written = wanted),
    };
  }
}
