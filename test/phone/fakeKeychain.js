const { Platform } = require('react-native');

const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly',
};
const ACCESS_CONTROL = { BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode' };
const STORAGE_TYPE = { AES_GCM: 'KeystoreAESGCM', AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };
const ANDROID_GRACE_MS = 5_000;

/** The phone and whoever holds it, for tests to set. */
const phone = {
  reset: () =>
    Object.assign(phone, {
      hasPasscode: true,
      heldByOwner: true,
      checkedAt: -Infinity,
      entries: new Map(),
    }),
};
phone.reset();

const failure = code => Object.assign(new Error(code), { code });

function check() {
  if (Platform.OS === 'android' && Date.now() - phone.checkedAt < ANDROID_GRACE_MS) return;
  if (!phone.heldByOwner) throw failure('E_AUTH_CANCELED');
  phone.checkedAt = Date.now();
}

module.exports = {
  phone,
  ACCESSIBLE,
  ACCESS_CONTROL,
  STORAGE_TYPE,
  isPasscodeAuthAvailable: jest.fn(async () => phone.hasPasscode),
  getSupportedBiometryType: async () => null,

  setGenericPassword: jest.fn(async (username, password, { service, accessControl }) => {
    const isGuarded = Boolean(accessControl) && phone.hasPasscode;
    if (Platform.OS === 'ios' && accessControl && !isGuarded) throw failure('E_PASSCODE_NOT_SET');
    // Android asks on writing too, and with no passcode it quietly takes a cipher that never asks.
    if (Platform.OS === 'android' && isGuarded) check();
    const cipher = isGuarded ? STORAGE_TYPE.AES_GCM : STORAGE_TYPE.AES_GCM_NO_AUTH;
    const storage = Platform.OS === 'android' ? cipher : 'keychain';
    phone.entries.set(service, { isGuarded, entry: { username, password, service, storage } });
    return { service, storage };
  }),

  getGenericPassword: jest.fn(async ({ service }) => {
    const { isGuarded, entry = false } = phone.entries.get(service) ?? {};
    if (isGuarded) check();
    return entry;
  }),

  resetGenericPassword: jest.fn(async ({ service }) => phone.entries.delete(service)),
};
