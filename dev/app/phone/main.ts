import { backendAt } from '@corkloom/app';
import { registerApp } from '@corkloom/app/phone/registerApp';
import { SERVER_URL } from '@corkloom/app/phone/serverUrl';
import { phoneProviderSignIn } from '@corkloom/app/src/auth/providers/phoneProviderSignIn';
import { createPhoneDevice } from '@corkloom/app/src/device/phone/phoneDevice';
import { createLocalBilling } from '../localBilling';

const device = createPhoneDevice();
registerApp({
  backend: backendAt(SERVER_URL),
  device,
  providerSignIn: phoneProviderSignIn,
  billing: createLocalBilling(device.storage),
});
