export { DragOut as LateDragOut } from './DragOut';
