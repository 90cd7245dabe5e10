export { FirmPage } from './firms/FirmPage';
export { FirmsPage } from './firms/FirmsPage';
export { ClientPage } from './record/ClientPage';
export { TodayPage } from './today/TodayPage';
