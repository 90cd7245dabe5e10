import type { KeyValueStorage } from '../device/device';

/** The format of what the device stores. Raise it with a step in `upgrade` when a stored shape changes. */
export const STORED_VERSION = 1;

/** At three bytes a character this stays below 1 MB. Android cannot read back a value of 2 MB. */
const PIECE_LENGTH = 300_000;
const IN_PIECES = /^pieces:(\d+)$/;
/** Written over a value so that it vanishes in the same atomic step as the writes beside it. */
const ERASED = 'erased';

export interface Reading {
  values: Map<string, unknown>;
  /** Keys that hold something which could not be read. */
  failed: string[];
}

function split(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + PIECE_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    pieces.push(text.slice(start, end));
  }
  return pieces;
}

function pieceKeys(key: string, count = 0): string[] {
  return Array.from({ length: count }, (_, position) => `${key}#${position}`);
}

function upgrade({ version, value }: { version: number; value: unknown }): unknown {
  if (version !== STORED_VERSION) throw new Error(`Cannot read stored version ${version}`);
  return value;
}

/** Versioned JSON values of any size, over a storage that holds only small strings. */
export class Shelf {
  private readonly pieceCounts = new Map<string, number>();

  constructor(private readonly storage: KeyValueStorage) {}

  async keys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(
      key => key.startsWith(prefix) && !key.includes('#'),
    );
  }

  /** If they cannot be read together, each is read by itself, so that one bad value hides no other. */
  async read(keys: string[]): Promise<Reading> {
    const reading: Reading = { values: new Map(), failed: [] };
    if (keys.length === 0) return reading;
    const together = await this.storage.getMany(keys).catch(() => undefined);
    await Promise.all(
      keys.map(async key => {
        try {
          const head = together?.[key];
          const text = head && !IN_PIECES.test(head) ? head : await this.readText(key);
          if (text && text !== ERASED)
            reading.values.set(key, upgrade(JSON.parse(text) as Parameters<typeof upgrade>[0]));
        } catch {
          reading.failed.push(key);
        }
      }),
    );
    return reading;
  }

  /** Writes all of the values or none. Undefined removes a key. */
  async write(values: Record<string, unknown>): Promise<void> {
    const entries: Record<string, string> = {};
    const counts = new Map<string, number>();
    const leftovers: string[] = [];
    for (const [key, value] of Object.entries(values)) {
      const text =
        value === undefined ? ERASED : JSON.stringify({ version: STORED_VERSION, value });
      const pieces = text.length > PIECE_LENGTH ? split(text) : [];
      entries[key] = pieces.length > 0 ? `pieces:${pieces.length}` : text;
      pieces.forEach((piece, position) => (entries[`${key}#${position}`] = piece));
      counts.set(key, pieces.length);
      leftovers.push(...pieceKeys(key, this.pieceCounts.get(key)).slice(pieces.length));
      if (value === undefined) leftovers.push(key);
    }
    // Removing alone writes nothing, so it works on a full device.
    if (Object.values(values).some(value => value !== undefined))
      await this.storage.setMany(entries);
    for (const [key, count] of counts) this.pieceCounts.set(key, count);
    if (leftovers.length > 0) await this.storage.removeMany(leftovers);
  }

  async clear(prefixes: string[]): Promise<void> {
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany(
      keys.filter(key => prefixes.some(prefix => key.startsWith(prefix))),
    );
  }

  private async readText(key: string, expectedPieces = 0): Promise<string | null> {
    const pieces = pieceKeys(key, expectedPieces);
    const found = await this.storage.getMany([key, ...pieces]);
    const head = found[key] ?? null;
    const count = Number(IN_PIECES.exec(head ?? '')?.[1] ?? 0);
    if (count !== expectedPieces) return this.readText(key, count);
    this.pieceCounts.set(key, count);
    return count > 0 ? pieces.map(piece => found[piece]).join('') : head;
  }
}
