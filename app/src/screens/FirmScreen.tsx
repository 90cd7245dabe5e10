import { clientScreen } from '../clients/clientScreen';

export const FirmScreen = clientScreen('FirmPage');
