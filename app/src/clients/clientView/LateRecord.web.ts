import { lazy } from 'react';
import type { SharedRecord } from './SharedRecord';

async function fetchRecord(): Promise<{ default: typeof SharedRecord }> {
  return { default: (await import('./SharedRecord')).SharedRecord };
}

// Kept out of the first script, and fetched before the signal can go.
setTimeout(() => void fetchRecord().catch(() => undefined));

export const LateRecord = lazy(fetchRecord);
