import { backendAt } from '../src/api/backend';
import { phoneProviderSignIn } from '../src/auth/providers/phoneProviderSignIn';
import { createPhoneDevice } from '../src/device/phone/phoneDevice';
import { registerApp } from './registerApp';
import { SERVER_URL } from './serverUrl';

registerApp({
  backend: backendAt(SERVER_URL),
  device: createPhoneDevice(),
  providerSignIn: phoneProviderSignIn,
});
