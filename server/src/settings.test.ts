import { readProviders, readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://db.example.test/corkloom',
  PUBLIC_URL: 'https://corkloom.example.test',
  FILES_DIR: '/var/lib/corkloom',
  SMTP_URL: 'smtps://mail.example.test',
  MAIL_FROM: 'hello@example.test',
};

test('five settings are enough, and a blank one is not set', () => {
  const settings = readSettings({
    ...REQUIRED,
    FILES_DIR: '/var/lib/corkloom\r',
    PORT: '',
    GOOGLE_MAPS_KEY: ' ',
  });
  expect(settings).toEqual({ ...REQUIRED, PORT: 3000, TRUST_PROXY: 0 });
});

test('every missing setting is named at once', () => {
  expect(() => readSettings({})).toThrow(new RegExp(Object.keys(REQUIRED).join('.*\n')));
});

test.each([
  ['DATABASE_URL', 'mysql://db'],
  ['PUBLIC_URL', 'corkloom.example.test'],
  ['SMTP_URL', 'https://mail.example.test'],
  ['MAIL_FROM', 'Corkloom'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(`${name} must`);
});

test('providers are read by name, and what one lacks is named', () => {
  const named = { OIDC_PROVIDERS: 'Studio, ', OIDC_STUDIO_ISSUER: 'https://id.studio.test' };
  expect(readProviders({})).toEqual([]);
  expect(
    readProviders({
      ...named,
      OIDC_STUDIO_CLIENT_ID: 'app',
      OIDC_STUDIO_DOMAINS: 'A.test, b.test',
    }),
  ).toEqual([
    {
      id: 'studio',
      name: 'Studio',
      issuer: 'https://id.studio.test',
      clientId: 'app',
      domains: ['a.test', 'b.test'],
    },
  ]);
  expect(() => readProviders({ ...named, OIDC_STUDIO_ISSUER: 'http://id.studio.test' })).toThrow(
    'OIDC_STUDIO_ISSUER must be an https address.\nOIDC_STUDIO_CLIENT_ID must be set.',
  );
});
