interface NameParts {
  folder: string;
  /** The name without its folder. */
  base: string;
  stem: string;
  extension: string;
}

/** Takes apart a name, or a path such as an import brings. */
export function splitName(name: string): NameParts {
  const cut = Math.max(name.lastIndexOf('/'), name.lastIndexOf('\\'));
  const base = name.slice(cut + 1);
  const [, stem = base, extension = ''] = /^(.+)\.([a-z\d]{1,10})$/i.exec(base) ?? [];
  return { folder: name.slice(0, Math.max(0, cut)), base, stem, extension };
}
