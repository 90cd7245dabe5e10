import { visitorFrom } from './visitor';

const GOOGLE = { issuer: 'https://accounts.google.com', domains: [] };
const STUDIO = { issuer: 'https://id.studio.test', domains: ['studio.test'] };

test.each([
  [{ email: 'noor@gmail.com' }, GOOGLE, true],
  [{ email: 'noor@firm.test', hd: 'firm.test' }, GOOGLE, true],
  [{ email: 'noor@firm.test' }, GOOGLE, false],
  [{}, GOOGLE, false],
  [{ email: 'noor@studio.test', email_verified: 'false' }, STUDIO, false],
  [{ email: 'noor@notstudio.test' }, STUDIO, false],
  [{ email: 'noor@gmail.com', hd: 'gmail.com' }, STUDIO, false],
])('%j from %j is proof of the address: %s', (claims, provider, isProof) => {
  expect(visitorFrom({ email_verified: true, ...claims }, provider).isAddressProven).toBe(isProof);
});
