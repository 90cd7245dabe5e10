import { VitePWA } from 'vite-plugin-pwa';

/** The manifest, and a service worker that lets the app start with no network. */
export function installable() {
  return VitePWA({
    strategies: 'injectManifest',
    srcDir: '.',
    filename: 'sw.ts',
    injectRegister: false,
    manifest: {
      name: 'Corkloom',
      short_name: 'Corkloom',
      description: 'Plan on a canvas, run work on a board and keep client records.',
      theme_color: '#0f172a',
      background_color: '#f9fafb',
      icons: [
        { src: '/icon.svg', sizes: 'any', type: 'image/svg+xml' },
        { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
      ],
    },
    injectManifest: {
      // Every language too, since a new version's first start may have no network.
      globPatterns: ['index.html', 'assets/**/*.{js,css}', 'assets/icons-*.woff2'],
      maximumFileSizeToCacheInBytes: 5_000_000,
    },
  });
}
