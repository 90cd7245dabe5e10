export { SharedRecord as LateRecord } from './SharedRecord';
