const isPackage = id => /^[^./\0]/.test(id);
const isBundled = id => id.startsWith('@corkloom/') || id.startsWith('@oxc-project/');

// Bundles the server with `core`. Every other package stays in node_modules.
export default {
  input: { main: 'src/main.ts', plan: 'src/plan.ts' },
  platform: 'node',
  tsconfig: './tsconfig.json',
  external: id => isPackage(id) && !isBundled(id),
  output: { dir: 'dist', format: 'cjs', sourcemap: true, keepNames: true, cleanDir: true },
};
