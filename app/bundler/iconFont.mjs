import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

async function quotedWordsIn(directory) {
  const names = (await readdir(directory, { recursive: true })).filter(name =>
    /\.tsx?$/.test(name),
  );
  const sources = await Promise.all(
    names.map(name => readFile(path.join(directory, name), 'utf8')),
  );
  return new Set(sources.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
}

/** Cuts the icon font and its name table down to the icons that the source names in full. */
export function iconFont(sourceDirectory) {
  let glyphs = [];
  return {
    name: 'icon-font',
    apply: 'build',
    enforce: 'pre',
    load: {
      filter: { id: /glyphmaps\/MaterialDesignIcons\.json$|fonts\/MaterialDesignIcons\.ttf\?url$/ },
      async handler(id) {
        const folder = path.resolve(id, '../..');
        if (glyphs.length === 0) {
          const words = await quotedWordsIn(sourceDirectory);
          const all = JSON.parse(
            await readFile(path.join(folder, 'glyphmaps/MaterialDesignIcons.json'), 'utf8'),
          );
          glyphs = Object.entries(all).filter(([name]) => words.has(name));
        }
        if (id.endsWith('.json')) return JSON.stringify(Object.fromEntries(glyphs));

        const font = await readFile(path.join(folder, 'fonts/MaterialDesignIcons.ttf'));
        const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
        const source = await subsetFont(font, characters, { targetFormat: 'woff2' });
        return `export default import.meta.ROLLUP_FILE_URL_${this.emitFile({ type: 'asset', name: 'icons.woff2', source })}`;
      },
    },
  };
}
