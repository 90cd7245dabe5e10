import { createContext, useContext } from 'react';
import type { Backend } from './api/backend';
import type { ProviderSignIn } from './auth/providers/providerSignIn';
import type { Billing } from './billing/billing';
import type { Device } from './device/device';
import type { Workspace } from './sync/Workspace';

/** What an entry point hands to the app. */
export interface AppServices {
  backend: Backend;
  device: Device;
  providerSignIn?: ProviderSignIn;
  /** Absent where no store sells the plan. */
  billing?: Billing;
}

export interface Services extends AppServices {
  workspace: Workspace;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs the providers of createApp');
  return services;
}
