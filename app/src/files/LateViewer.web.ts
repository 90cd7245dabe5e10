import { fetchedLater } from '../components/fetchedLater';

export const LateViewer = fetchedLater(async () => (await import('./PictureViewer')).PictureViewer);
