/** The server's origin, from a build's setting. Phones refuse plain HTTP to any other machine. */
module.exports = function readServerUrl(setting = '') {
  const url = URL.canParse(setting) ? new URL(setting) : undefined;
  const isAllowed =
    url?.protocol === 'https:' || (url?.protocol === 'http:' && url.hostname === 'localhost');
  if (isAllowed && url.href === `${url.origin}/`) return url.origin;
  throw new Error(
    `CORKLOOM_SERVER_URL is ${setting ? `"${setting}"` : 'not set'}. ` +
      'Set it to the HTTPS address of the server, with no path, such as https://corkloom.example.com.',
  );
};
