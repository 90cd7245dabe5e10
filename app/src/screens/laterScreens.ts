// What the way to a canvas does not need. A browser fetches these after the first script.
export { BoardView } from '../board/BoardView';
export { FirmPage } from '../clients/firms/FirmPage';
export { FirmsPage } from '../clients/firms/FirmsPage';
export { ClientPage } from '../clients/record/ClientPage';
export { TodayPage } from '../clients/today/TodayPage';
export { NotSavedScreen } from './NotSavedScreen';
export { SettingsScreen } from './SettingsScreen';
export { UpgradeScreen } from './UpgradeScreen';
export { WorkCardScreen } from './WorkCardScreen';
