import type { Client } from '@corkloom/core';

export function ClientViewButton(_props: { client: Client }): null {
  return null;
}
