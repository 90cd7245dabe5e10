import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function securityHeaders(publicUrl: string): RequestHandler {
  const { protocol, host } = new URL(publicUrl);
  const isSecure = protocol === 'https:';
  return helmet({
    strictTransportSecurity: isSecure,
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", `${isSecure ? 'wss' : 'ws'}://${host}`, 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:', 'https://maps.googleapis.com'],
        fontSrc: ["'self'", 'data:'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isSecure ? [] : null,
      },
    },
  });
}

export const noStore: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
