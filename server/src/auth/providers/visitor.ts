import { emailField, nameField } from '@corkloom/core';
import type { JWTPayload } from 'jose';
import type { Visitor } from '../../database/schema';
import type { ProviderSettings } from '../../options';

const GOOGLE = 'https://accounts.google.com';

/**
 * "Verified" says only that someone could once read the address. It is proof of today where the
 * provider also runs that address's domain.
 */
export function visitorFrom(
  claims: JWTPayload,
  { issuer, domains }: Pick<ProviderSettings, 'issuer' | 'domains'>,
): Visitor {
  const email = emailField.safeParse(claims.email).data;
  const domain = email?.split('@')[1];
  const ownDomains = issuer === GOOGLE ? [...domains, 'gmail.com', claims.hd] : domains;
  return {
    issuer,
    subject: String(claims.sub),
    email,
    name: nameField.safeParse(claims.name).data,
    isAddressProven:
      String(claims.email_verified) === 'true' && !!domain && ownDomains.includes(domain),
  };
}
