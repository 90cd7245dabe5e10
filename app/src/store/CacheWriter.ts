import type { Shelf } from './Shelf';
import type { SliceStorage } from './SliceStorage';
import { throttled } from './throttled';

const SAVE_INTERVAL_MS = 100;

interface CacheWriterParts {
  shelf: Shelf;
  /** Gives every slice's storage, each holding the same moment of the store. */
  gather: () => SliceStorage[];
  onFault: () => void;
}

/** Stores all slices in one step, so that an app which is killed never leaves half of a change. */
export class CacheWriter {
  readonly saveSoon = throttled(() => void this.save(), SAVE_INTERVAL_MS);
  private writing = Promise.resolve(true);

  constructor(private readonly parts: CacheWriterParts) {}

  /** Writes whatever is outstanding, a failed write included. Tells whether all is now stored. */
  save(): Promise<boolean> {
    const { shelf, gather, onFault } = this.parts;
    this.writing = this.writing.then(async () => {
      const outstanding = gather().map(storage => storage.outstanding());
      try {
        await shelf.write(Object.fromEntries(outstanding.flatMap(({ entries }) => entries)));
      } catch {
        onFault();
        return false;
      }
      for (const { markWritten } of outstanding) markWritten();
      return true;
    });
    return this.writing;
  }
}
