import readServerUrl from '@corkloom/app/phone/readServerUrl';

test.each([
  ['https://plan.example.com', 'https://plan.example.com'],
  [' HTTPS://Plan.example.com:8443/ ', 'https://plan.example.com:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
])('a phone build takes "%s"', (setting, origin) => expect(readServerUrl(setting)).toBe(origin));

test.each(['plan.example.com', 'http://plan.example.com', 'https://plan.example.com/api'])(
  'a phone build refuses "%s"',
  setting => expect(() => readServerUrl(setting)).toThrow(`CORKLOOM_SERVER_URL is "${setting}"`),
);
