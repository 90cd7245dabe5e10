import type { Client } from '@corkloom/core';

export function AgreementsTab(_props: { client: Client }): null {
  return null;
}
