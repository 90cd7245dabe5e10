export * from './kinds';
export * from './fromText';
export { newChecklistItem, retypedItem, type ChecklistItem } from './checklist';
export { stepped } from './counter';
export { HEADING_LEVELS } from './heading';
export { mapPictureAddress, mapsAddress } from './map';
export * from './noteBlocks';
export { reordered, ROW_CAPS, spliced } from './rows';
export { gridOf, type Table } from './table';
export * from './tableEdits';
export {
  readTimer,
  resetTimer,
  TIMER_MODES,
  timerEnd,
  toggledTimer,
  type TimerReading,
} from './timer';
export { parseAddress, type Address } from './typed/address';
export * from './typed/color';
export * from './typed/coordinates';
export { formatDuration, parseDuration } from './typed/duration';
export { parseNumber, parsePositiveNumber } from './typed/number';
export type { Parsed, TypingProblem } from './typed/parsed';
export { PICTURE_RATIOS, pictureCardSize, pictureHeight } from './image';
