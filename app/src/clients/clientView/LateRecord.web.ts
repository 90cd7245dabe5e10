import { fetchedLater } from '../../components/fetchedLater';

export const LateRecord = fetchedLater(async () => (await import('./SharedRecord')).SharedRecord);
