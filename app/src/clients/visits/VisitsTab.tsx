import type { Client } from '@corkloom/core';

export function VisitsTab(_props: { client: Client }): null {
  return null;
}
