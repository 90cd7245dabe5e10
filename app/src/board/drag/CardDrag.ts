import {
  nearestGap,
  type CardPlace,
  type Point,
  type ShownColumn,
  type WorkCard,
} from '@corkloom/core';
import { makeMutable, withSpring, type SharedValue } from 'react-native-reanimated';
import type { HapticCue } from '../../device/device';
import { SPRINGS } from '../../theme/motion';
import { CARD_GAP } from '../metrics';
import { BoardLayout } from './BoardLayout';

/** The card in the hand, and the columns as they were: others' changes wait until it is put down. */
export interface Held {
  card: WorkCard;
  columns: ShownColumn[];
}

export interface DragHost {
  columns(): ShownColumn[];
  feel(cue: HapticCue): void;
  hold(held: Held | null): void;
  move(cardId: string, place: CardPlace): void;
}

interface Carry extends Held {
  /** From the card's top left corner to the pointer. */
  grip: Point;
  pointer: Point;
  heights: Map<string, number>;
  gap: { columnId: string; at: number };
}

/** A browser follows a drag with a click on the card where it began. */
const STRAY_PRESS_MS = 500;
const LONGEST_FRAME_MS = 50;
/** Cards step aside only this near to the screen, which leaves them time to settle before they scroll in. */
const NEAR = 300;

/** Carries a card over the board. React hears only of the lift and the drop. */
export class CardDrag {
  readonly layout = new BoardLayout();
  /** The lifted card's top left corner, within the board. */
  readonly corner = makeMutable<Point>({ x: 0, y: 0 });
  private carry?: Carry;
  private displaced = new Map<SharedValue<number>, number>();
  private frameRequest = 0;
  private droppedAt = 0;

  constructor(private readonly host: () => DragHost) {}

  get isCarrying(): boolean {
    return this.carry !== undefined;
  }

  get swallowsPress(): boolean {
    return this.isCarrying || Date.now() - this.droppedAt < STRAY_PRESS_MS;
  }

  press(): void {
    this.droppedAt = 0;
  }

  lift(columnId: string, pointer: Point): void {
    if (this.carry) return;
    const columns = this.host().columns();
    const cards = columns.find(({ column }) => column.id === columnId)?.cards ?? [];
    for (const [at, card] of cards.entries()) {
      const rect = this.layout.cards.get(card.id)?.view.getBoundingClientRect();
      if (!rect || pointer.y > rect.bottom) continue;
      const grip = { x: pointer.x - rect.left, y: pointer.y - rect.top };
      this.carry = { card, columns, grip, pointer, heights: new Map(), gap: { columnId, at } };
      this.moveTo(pointer);
      this.host().feel('lift');
      this.host().hold({ card, columns });
      return this.everyFrame(this.carry, Date.now());
    }
  }

  moveTo(pointer: Point): void {
    const { carry, layout } = this;
    if (!carry || !layout.frame) return;
    const { left, top } = layout.frame.getBoundingClientRect();
    carry.pointer = pointer;
    this.corner.set({ x: pointer.x - carry.grip.x - left, y: pointer.y - carry.grip.y - top });
  }

  drop(): void {
    const { carry } = this;
    if (!carry) return;
    this.aim(carry, 0);
    const { columnId, at } = carry.gap;
    const aboveIds = this.othersIn(carry, columnId)
      .slice(at)
      .map(({ id }) => id);
    this.cancel();
    this.host().feel('drop');
    // Putting a card back must not carry it past cards that a filter hides.
    const isBack = carry.columns.some(
      ({ column, cards }) => column.id === columnId && cards[at] === carry.card,
    );
    if (!isBack) this.host().move(carry.card.id, { columnId, aboveIds });
  }

  cancel(): void {
    if (!this.carry) return;
    cancelAnimationFrame(this.frameRequest);
    for (const value of this.displaced.keys()) value.set(0);
    this.displaced.clear();
    this.carry = undefined;
    this.droppedAt = Date.now();
    this.host().hold(null);
  }

  private everyFrame(carry: Carry, since: number): void {
    this.frameRequest = requestAnimationFrame(() => {
      const now = Date.now();
      this.aim(carry, Math.min(now - since, LONGEST_FRAME_MS));
      this.part(carry);
      this.everyFrame(carry, now);
    });
  }

  /** Finds the gap under the card, and scrolls when it is near an edge. */
  private aim(carry: Carry, elapsedMs: number): void {
    const { layout } = this;
    const { pointer, grip, gap } = carry;
    const column = layout.columnAt(pointer.x);
    if (!column || !layout.frame) return;
    const heights = this.othersIn(carry, column.id)
      .map(card => this.heightOf(carry, card))
      .filter(Boolean);
    const at = nearestGap(heights, pointer.y - grip.y - column.stack.getBoundingClientRect().top);
    if (column.id !== gap.columnId || at !== gap.at) this.host().feel('tick');
    carry.gap = { columnId: column.id, at };

    column.scroller.pull(pointer, column.frame.getBoundingClientRect(), elapsedMs);
    layout.scroller.pull(pointer, layout.frame.getBoundingClientRect(), elapsedMs);
  }

  /** Closes the gap that the card left, and opens the one where it would land. */
  private part(carry: Carry): void {
    const { card: lifted, gap, columns } = carry;
    const height = this.heightOf(carry, lifted);
    const board = this.layout.frame?.getBoundingClientRect();
    for (const { column, cards } of columns) {
      const mounted = this.layout.columns.get(column.id);
      if (!board || !mounted) continue;
      const from = cards.indexOf(lifted);
      const isTarget = column.id === gap.columnId;
      this.displace(mounted.room, isTarget && from < 0 ? height : 0);
      let y = mounted.stack.getBoundingClientRect().top;
      for (const [position, card] of cards.entries()) {
        if (y - height > board.bottom + NEAR) break;
        y += this.heightOf(carry, card);
        const closes = from >= 0 && position > from ? 1 : 0;
        const opens = isTarget && position - closes >= gap.at ? 1 : 0;
        if (position !== from && y + height > board.top - NEAR)
          this.displace(this.layout.cards.get(card.id)?.shift, (opens - closes) * height);
      }
    }
  }

  private displace(value: SharedValue<number> | undefined, to: number): void {
    if (!value || (this.displaced.get(value) ?? 0) === to) return;
    this.displaced.set(value, to);
    value.set(withSpring(to, SPRINGS.settle));
  }

  private othersIn({ columns, card }: Carry, columnId: string): WorkCard[] {
    const shown = columns.find(({ column }) => column.id === columnId);
    return shown?.cards.filter(other => other !== card) ?? [];
  }

  /** With the gap below it. Zero for a card that is too far down to have been drawn. */
  private heightOf({ heights }: Carry, { id }: WorkCard): number {
    const view = heights.has(id) ? undefined : this.layout.cards.get(id)?.view;
    if (view) heights.set(id, view.getBoundingClientRect().height + CARD_GAP);
    return heights.get(id) ?? 0;
  }
}
