import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { iconFont } from './bundler/iconFont.mjs';
import { installable } from './bundler/installable.mjs';
import { worklets } from './bundler/worklets.mjs';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const here = name => path.join(import.meta.dirname, name);

export default defineConfig(({ mode }) => ({
  root: here('web'),
  publicDir: here('web/public'),
  plugins: [worklets(), iconFont(here('src')), react(), installable(), compression()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [worklets()] } },
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2_500,
  },
}));
