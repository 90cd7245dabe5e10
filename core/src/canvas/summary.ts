import { kindOf } from '../cards/kinds';
import type { Scene } from './Scene';

export interface SectionSummary {
  cards: number;
  done: number;
  total: number;
  /** The first date from today on, as YYYY-MM-DD. */
  nextDate: string | null;
}

/** Adds up everything inside a section, at any depth, folded or not. */
export function summarise(scene: Scene, sectionId: string, today: string): SectionSummary {
  const summary: SectionSummary = { cards: 0, done: 0, total: 0, nextDate: null };
  for (const node of scene.descendantsOf(sectionId)) {
    if (node.resource !== 'cards') continue;
    const kind = kindOf(node.record);
    const progress = kind.progress?.(node.record.content);
    const date = kind.date?.(node.record.content);
    summary.cards += 1;
    summary.done += progress?.done ?? 0;
    summary.total += progress?.total ?? 0;
    if (date && date >= today && (!summary.nextDate || date < summary.nextDate))
      summary.nextDate = date;
  }
  return summary;
}
