import { backendAt } from '../src/api/backend';
import { createWebProviderSignIn } from '../src/auth/providers/webProviderSignIn';
import { createWebDevice } from '../src/device/web/webDevice';
import { mountApp } from './mountApp';

mountApp({
  backend: backendAt(location.origin),
  device: createWebDevice(),
  providerSignIn: createWebProviderSignIn(),
});
