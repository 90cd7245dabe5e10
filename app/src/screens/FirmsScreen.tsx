import { clientScreen } from '../clients/clientScreen';

export const FirmsScreen = clientScreen('FirmsPage');
