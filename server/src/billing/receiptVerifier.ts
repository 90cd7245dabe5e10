export interface Subscription {
  /** The same through every renewal, and unique among all stores. */
  id: string;
  /** When the time that has been paid for runs out. */
  endsAt: number;
}

/** Asks a store about a receipt. An entry point hands one in. */
export interface ReceiptVerifier {
  /** Null if the store does not stand behind it. Throws if the store cannot be asked. */
  verify(receipt: string): Promise<Subscription | null>;
}
