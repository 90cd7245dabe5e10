import { isEqual, newId, pinWaitMs } from '@corkloom/core';
import { scryptAsync } from '@noble/hashes/scrypt';
import { bytesToHex } from '@noble/hashes/utils';
import { z } from 'zod';
import type { Device, OwnerPrompt, Unsubscribe } from '../../device/device';
import { Shelf } from '../../store/Shelf';

const LOCK = 'client-view/lock';
/** Kept between visits, so that a browser enrols once. */
const OWNER_KEY = 'client-view/owner-key';

/** As slow as a phone without a compiler can bear. */
const SCRYPT_COST = { N: 2 ** 12, r: 8, p: 1 };

const lockSchema = z.object({
  clientId: z.string(),
  email: z.string(),
  ownerKey: z.string().optional(),
  pin: z
    .object({ salt: z.string(), hash: z.string(), tries: z.number(), triedAt: z.number() })
    .optional(),
});

/** A lock that could not be read is empty, and holds all the same. */
export type Lock = Partial<z.output<typeof lockSchema>>;

export interface LockState {
  /** Null while Client view is off, and undefined until that is known. */
  lock?: Lock | null;
  /** Whose view the owner has just left in this tab. */
  leftClientId?: string;
}

export interface WrongPin {
  tries: number;
  waitMs: number;
}

async function hashOf(pin: string, salt: string): Promise<string> {
  return bytesToHex(await scryptAsync(pin, salt, SCRYPT_COST));
}

/** Whether the device is in a client's hands. It is stored, so it holds for every tab and across restarts. */
export class ClientViewLock {
  state: LockState = {};
  private readonly shelf: Shelf;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: Device) {
    this.shelf = new Shelf(device.storage);
  }

  /** Reads the lock, and follows it from then on. */
  readonly watch = (listener: () => void): Unsubscribe => {
    const stops = [
      this.device.tabs.listen(message => {
        if (LOCK in message) this.show({ lock: message[LOCK] as Lock | null });
      }),
      // A frozen tab, or one that Back brings to life, has heard nothing.
      this.device.lifecycle.onWake(() => void this.refresh()),
      () => this.listeners.delete(listener),
    ];
    this.listeners.add(listener);
    void this.refresh();
    return () => stops.forEach(stop => stop());
  };

  async refresh(): Promise<void> {
    const known = this.state;
    const lock = await this.read();
    const isNews = lock === undefined ? known.lock === undefined : !isEqual(lock, known.lock);
    if (isNews && this.state === known) this.show({ lock: lock === undefined ? {} : lock });
  }

  /** Gives nothing where the device cannot check its owner, or the owner declined. */
  async enrol(prompt: OwnerPrompt): Promise<string | undefined> {
    const earlier = (await this.shelf.read([OWNER_KEY])).values.get(OWNER_KEY) as
      string | undefined;
    return (await this.device.ownerCheck.enrol(prompt, earlier).catch(() => null)) ?? undefined;
  }

  /** Rejects, and nothing opens, if the lock cannot be stored. */
  async enter(entry: Omit<z.output<typeof lockSchema>, 'pin'>, pin?: string): Promise<void> {
    const salt = newId();
    const lock = {
      ...entry,
      ...(pin && { pin: { salt, hash: await hashOf(pin, salt), tries: 0, triedAt: 0 } }),
    };
    await this.shelf.write({ [LOCK]: lock, [OWNER_KEY]: entry.ownerKey });
    this.announce({ lock });
  }

  async leaveByDeviceCheck(prompt: OwnerPrompt): Promise<boolean> {
    const key = this.state.lock?.ownerKey;
    const isOwner = !!key && (await this.device.ownerCheck.verify(key, prompt).catch(() => false));
    if (isOwner) await this.leave([]);
    return isOwner;
  }

  leaveByPin(typed: string): Promise<WrongPin | null> {
    return this.device.tabs.exclusively(LOCK, async () => {
      const lock = await this.read();
      if (!lock?.pin) throw new Error('The exit PIN cannot be read');
      const { salt, hash, tries, triedAt } = lock.pin;
      const waitMs = pinWaitMs(tries) - Math.max(0, Date.now() - triedAt);
      if (waitMs > 0) return { tries, waitMs };

      // Counted first, so that a reload cannot take a try back.
      const pin = { salt, hash, tries: tries + 1, triedAt: Date.now() };
      await this.shelf.write({ [LOCK]: { ...lock, pin } });
      if ((await hashOf(typed, salt)) !== hash)
        return { tries: pin.tries, waitMs: pinWaitMs(pin.tries) };
      await this.leave([]);
      return null;
    });
  }

  /** The device's check may be what failed, so the next entry enrols afresh. */
  leaveAfterSignIn(): Promise<void> {
    return this.leave([OWNER_KEY]);
  }

  private async leave(moreKeys: string[]): Promise<void> {
    // The owner is let out even if the lock cannot be erased, and is then asked again.
    await this.shelf.clear([LOCK, ...moreKeys]).catch(() => undefined);
    this.announce({ lock: null, leftClientId: this.state.lock?.clientId });
  }

  /** Undefined if it cannot be read. */
  private async read(): Promise<Lock | null | undefined> {
    const { values, failed } = await this.shelf.read([LOCK]);
    if (failed.length > 0) return undefined;
    return values.has(LOCK) ? lockSchema.safeParse(values.get(LOCK)).data : null;
  }

  private announce(state: LockState): void {
    this.device.tabs.tell({ [LOCK]: state.lock });
    this.show(state);
  }

  private show(state: LockState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
