import { fetchedLater } from '../../components/fetchedLater';

export const LateDragOut = fetchedLater(
  async () => (await import('./DragOut')).DragOut,
  ({ children }) => children,
);
