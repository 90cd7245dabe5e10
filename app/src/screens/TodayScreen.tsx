import { clientScreen } from '../clients/clientScreen';

export const TodayScreen = clientScreen('TodayPage');
