import type { Client } from '@corkloom/core';

export function PhotosTab(_props: { client: Client }): null {
  return null;
}
