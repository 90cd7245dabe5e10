import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

/** Serves the built web app. Any address outside the API and the assets gets its one page. */
export function webApp(directory: string): Router {
  const compressed = { enableBrotli: true, orderPreference: ['br'], index: false };
  return Router()
    .use(
      '/assets',
      serveCompressed(`${directory}/assets`, {
        ...compressed,
        serveStatic: { immutable: true, maxAge: '1y' },
      }),
    )
    .get(
      /^(?!\/(api|assets)(\/|$))/,
      serveCompressed(directory, compressed),
      (_request, response) => {
        response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: directory });
      },
    );
}
