import { Injectable } from '@nestjs/common';

type Listener = (user: { id: string; email: string }) => Promise<void>;

/** Lets other modules act on a new account, without the accounts' code knowing of them. */
@Injectable()
export class AccountEvents {
  private readonly listeners: Listener[] = [];

  onCreated(listener: Listener): void {
    this.listeners.push(listener);
  }

  async created(user: Parameters<Listener>[0]): Promise<void> {
    for (const listener of this.listeners) await listener(user);
  }
}
