import { backendAt } from '@corkloom/app';
import { createWebProviderSignIn } from '@corkloom/app/src/auth/providers/webProviderSignIn';
import { createWebDevice } from '@corkloom/app/src/device/web/webDevice';
import { mountApp } from '@corkloom/app/web/mountApp';
import { createLocalBilling } from './localBilling';

const device = createWebDevice();
mountApp({
  backend: backendAt(location.origin),
  device,
  providerSignIn: createWebProviderSignIn(),
  billing: createLocalBilling(device.storage),
});
