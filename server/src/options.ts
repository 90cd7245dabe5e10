import type { PlanLimits } from '@corkloom/core';
import type { Mailer } from './mail/mailer';

/** What an entry point hands to the server. A class, so that Nest can inject it by type. */
export abstract class ServerOptions {
  abstract databaseUrl: string;
  abstract publicUrl: string;
  abstract filesDir: string;
  abstract mailer: Mailer;
  abstract plans: PlanLimits;
  /** How many proxies stand in front, and may name the caller's address. */
  abstract trustedProxies?: number;
  /** A Google Maps Platform key for the Maps Static API. It is sent to every device. */
  abstract mapsKey?: string;
  /** The built web app, where this process serves it. */
  abstract webAppDir?: string;
}
