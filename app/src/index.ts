export { backendAt, type Backend } from './api/backend';
export type { Billing, BillingPlan, Entitlement } from './billing/billing';
export { createApp } from './createApp';
export type { Device, KeyValueStorage } from './device/device';
export type { AppServices } from './services';
