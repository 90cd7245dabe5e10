import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils';
import type { OwnerCheck } from '../device';

const FLAGS_OFFSET = 32;
const USER_VERIFIED = 0x04;
const ES256 = -7;
const RS256 = -257;

const nonce = (): BufferSource => new Uint8Array(randomBytes(32));

/** WebAuthn has no bare prompt, so this makes a credential on the device and later asks for that one. */
export const webOwnerCheck: OwnerCheck = {
  async enrol({ account }, earlierKey) {
    if (!(await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable())) return null;
    if (earlierKey) return earlierKey;
    const { rawId } = (await navigator.credentials.create({
      publicKey: {
        challenge: nonce(),
        rp: { name: 'Corkloom' },
        user: { id: nonce(), name: account, displayName: account },
        pubKeyCredParams: [ES256, RS256].map(alg => ({ type: 'public-key', alg })),
        authenticatorSelection: {
          authenticatorAttachment: 'platform',
          residentKey: 'discouraged',
          userVerification: 'required',
        },
      },
    })) as PublicKeyCredential;
    return bytesToHex(new Uint8Array(rawId));
  },

  async verify(key) {
    const id = new Uint8Array(hexToBytes(key));
    const { response } = (await navigator.credentials.get({
      publicKey: {
        challenge: nonce(),
        allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
        userVerification: 'required',
      },
    })) as PublicKeyCredential;
    const { authenticatorData } = response as AuthenticatorAssertionResponse;
    // eslint-disable-next-line no-bitwise -- the flags are bits
    return (new DataView(authenticatorData).getUint8(FLAGS_OFFSET) & USER_VERIFIED) !== 0;
  },
};
