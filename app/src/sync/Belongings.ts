import type { SyncDevice } from '../device/device';
import type { QueuedWrite } from '../store/queueSlice';
import type { Shelf } from '../store/Shelf';
import { queuePrefix, QUEUES } from './Journal';

/** Each account's queue and files on this device, which outlast its session. */
export class Belongings {
  constructor(
    private readonly shelf: Shelf,
    private readonly device: SyncDevice,
  ) {}

  /** The accounts that have something queued. */
  async ownerIds(): Promise<string[]> {
    return (await this.shelf.keys(QUEUES)).flatMap(key => key.split('/')[1] ?? []);
  }

  async queueOf(userId: string): Promise<QueuedWrite[]> {
    const { values } = await this.shelf.read(await this.shelf.keys(queuePrefix(userId)));
    return [...values.values()] as QueuedWrite[];
  }

  async dropSentFiles(userId: string): Promise<void> {
    const folder = this.device.folder(userId);
    const queued = await this.shelf.keys(queuePrefix(userId));
    const sent = (await folder.keys()).filter(key => !queued.includes(queuePrefix(userId) + key));
    await Promise.all(sent.map(key => folder.remove(key)));
  }

  async handOver(fromId: string, toId: string): Promise<void> {
    const [from, to] = [this.device.folder(fromId), this.device.folder(toId)];
    for (const key of await from.keys()) await to.keep(key, await from.pictureUri(key));
    const queue = await this.queueOf(fromId);
    await this.shelf.write(
      Object.fromEntries(queue.map(write => [queuePrefix(toId) + write.id, write])),
    );
    await this.clear(fromId);
  }

  async clear(userId: string): Promise<void> {
    await Promise.all([
      this.device.folder(userId).clear(),
      this.shelf.clear([queuePrefix(userId)]),
    ]);
  }
}
