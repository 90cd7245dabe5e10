import { newId } from '../ids';
import { PALETTE_NAMES, type PaletteName } from '../records/fields';
import type { Tables } from '../records/tables';
import { creation, deletion, update, type Operation } from '../writes/operation';
import { labelKey, type LabelFields } from './records';

type Labelled = Pick<Tables, 'labels' | 'work-cards'>;

/** The same colour for the same text, on every device. */
function paletteNameFor(text: string): PaletteName {
  const sum = [...text].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return PALETTE_NAMES[sum % PALETTE_NAMES.length] as PaletteName;
}

/** Finds a label by any spelling. Of two records made at once for one name, the later counts. */
export function labelFinder(labels: Tables['labels']): (name: string) => LabelFields {
  const stored = Object.values(labels).sort(
    (a, b) => a.updatedAt - b.updatedAt || (a.id < b.id ? -1 : 1),
  );
  const byKey = new Map(stored.map(label => [labelKey(label.name), label]));
  return name => byKey.get(labelKey(name)) ?? { name, color: paletteNameFor(labelKey(name)) };
}

/** Every label of a board, by name: those with a record, and those that only cards name. */
export function boardLabels(tables: Labelled): LabelFields[] {
  const names = [
    ...Object.values(tables['work-cards']).flatMap(({ labels }) => labels),
    ...Object.values(tables.labels).map(({ name }) => name),
  ];
  return [...new Map(names.map(name => [labelKey(name), name])).values()]
    .map(labelFinder(tables.labels))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function hasLabel(names: readonly string[], name: string): boolean {
  return names.map(labelKey).includes(labelKey(name));
}

export function withLabelToggled(names: readonly string[], name: string): string[] {
  return hasLabel(names, name) ? names.filter(own => !hasLabel([own], name)) : [...names, name];
}

export function leastUsedColor(labels: LabelFields[]): PaletteName {
  const uses = (name: PaletteName): number => labels.filter(({ color }) => color === name).length;
  return PALETTE_NAMES.reduce((best, name) => (uses(name) < uses(best) ? name : best));
}

/** Renames or recolours a label across the board, or with null takes it off every card. */
export function replaceLabel(
  tables: Labelled,
  name: string,
  next: LabelFields | null,
): Operation[] {
  const isIt = (other: string): boolean => labelKey(other) === labelKey(name);
  const records = Object.values(tables.labels).filter(label => isIt(label.name));
  const cards = Object.values(tables['work-cards']).filter(({ labels }) =>
    labels.some(own => isIt(own) && own !== next?.name),
  );
  return [
    ...records.map(({ id }) => deletion('labels', id)),
    ...(next ? [creation('labels', newId(), next)] : []),
    ...cards.map(({ id, labels }) =>
      update('work-cards', id, {
        labels: labels.flatMap(own => (isIt(own) ? (next?.name ?? []) : own)),
      }),
    ),
  ];
}
