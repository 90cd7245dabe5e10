import { backendAt } from '@corkloom/app';
import { registerApp } from '@corkloom/app/phone/registerApp';
import { SERVER_URL } from '@corkloom/app/phone/serverUrl';
import { createPhoneDevice } from '@corkloom/app/src/device/phone/phoneDevice';
import { createLocalBilling } from '../localBilling';

const device = createPhoneDevice();
registerApp({
  backend: backendAt(SERVER_URL),
  device,
  billing: createLocalBilling(device.storage),
});
