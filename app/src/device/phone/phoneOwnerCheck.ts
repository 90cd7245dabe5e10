import { newId } from '@corkloom/core';
import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import type { OwnerCheck } from '../device';

const service = 'com.corkloom.app.owner-check';
/** For five seconds after one check, Android gives the secret out without another. */
const ANDROID_GRACE_MS = 5_500;

/** With no passcode set, Android may use a cipher that never asks. */
function isGuarded({ storage }: Keychain.Result): boolean {
  return Platform.OS !== 'android' || storage === Keychain.STORAGE_TYPE.AES_GCM;
}

/** The keychain has no plain "authenticate", so this keeps a secret that only the owner can read back. */
export function createPhoneOwnerCheck(): OwnerCheck {
  const guard = { service, accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE };
  let grace: Promise<void> | undefined;

  return {
    async enrol({ title, cancel }) {
      if (
        !(await Keychain.isPasscodeAuthAvailable()) &&
        !(await Keychain.getSupportedBiometryType())
      )
        return null;
      const secret = newId();
      const stored = await Keychain.setGenericPassword('owner', secret, {
        ...guard,
        accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM,
        authenticationPrompt: { title, cancel },
      });
      if (Platform.OS === 'android')
        grace = new Promise(resolve => setTimeout(resolve, ANDROID_GRACE_MS));
      return stored && isGuarded(stored) ? secret : null;
    },

    async verify(secret, { title, cancel }) {
      await grace;
      const entry = await Keychain.getGenericPassword({
        ...guard,
        authenticationPrompt: { title, cancel },
      });
      return entry && isGuarded(entry) && entry.password === secret;
    },
  };
}
