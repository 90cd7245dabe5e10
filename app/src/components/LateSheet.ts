export { RisingSheet as LateSheet } from './RisingSheet';
