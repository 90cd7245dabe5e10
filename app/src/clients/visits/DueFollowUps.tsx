import type { Client } from '@corkloom/core';

export function DueFollowUps(_props: { client: Client }): null {
  return null;
}
