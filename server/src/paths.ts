import path from 'node:path';

// Both `src` and the bundled `dist` lie one level below the workspace.
export const MIGRATIONS_DIR = path.join(__dirname, '../migrations');
export const WEB_APP_DIR = path.join(__dirname, '../../app/dist');
