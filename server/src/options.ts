import type { PlanLimits } from '@corkloom/core';
import type { ReceiptVerifier } from './billing/receiptVerifier';
import type { Mailer } from './mail/mailer';

/** An OpenID Connect provider. */
export interface ProviderSettings {
  id: string;
  name: string;
  issuer: string;
  clientId: string;
  clientSecret?: string;
  /** A public client, where the provider wants phones to have their own. */
  phoneClientId?: string;
  /** The mail domains that it runs, and whose addresses it can therefore prove. */
  domains: string[];
}

/** What an entry point hands to the server. A class, so that Nest can inject it by type. */
export abstract class ServerOptions {
  abstract databaseUrl: string;
  abstract publicUrl: string;
  abstract filesDir: string;
  abstract mailer: Mailer;
  abstract plans: PlanLimits;
  /** Absent where no store sells the plan. */
  abstract receiptVerifier?: ReceiptVerifier;
  abstract providers?: ProviderSettings[];
  /** Where people write to the operator. */
  abstract contactEmail?: string;
  /** How many proxies stand in front, and may name the caller's address. */
  abstract trustedProxies?: number;
  /** A Google Maps Platform key for the Maps Static API. It is sent to every device. */
  abstract mapsKey?: string;
  /** The built web app, where this process serves it. */
  abstract webAppDir?: string;
}
