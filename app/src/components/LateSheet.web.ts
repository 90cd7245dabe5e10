import { fetchedLater } from './fetchedLater';

export const LateSheet = fetchedLater(async () => (await import('./RisingSheet')).RisingSheet);
