import { clientScreen } from '../clients/clientScreen';

export const ClientScreen = clientScreen('ClientPage');
