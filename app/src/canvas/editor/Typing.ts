import {
  Edit,
  makeRoomFor,
  update,
  type CardNode,
  type Operation,
  type Rect,
  type SceneNode,
} from '@corkloom/core';
import type { Editor } from './Editor';
import { Signal } from './Signal';

export interface TypingSession {
  /** The card, section or arrow. */
  id: string;
  /** The part of a card that has the caret. The card's view names its own parts. */
  field?: string;
  place: 'canvas' | 'outline';
  /** A card's content as this person last left it, so that other people's edits do not move the caret. */
  draft?: object;
  group: unknown;
}

export interface ContentChange {
  /** A height that the content calls for, as a picture's does. */
  h?: number;
}

/** Editing in place. Every keystroke is written at once, and a session is one undo step. */
export class Typing {
  readonly session = new Signal<TypingSession | null>(null);
  /** A card whose content this device has just changed. Only such a card grows, so viewing never writes. */
  readonly toMeasure = new Signal<{ id: string } | null>(null);
  /** How tall the card with the caret is drawn. Its editing controls may need more than is stored. */
  readonly drawnHeight = new Signal(0);
  private growth?: { id: string; leastHeight: number; group: unknown };
  private caretLine?: Rect;

  constructor(private readonly editor: Editor) {}

  start(
    id: string,
    { field, place = 'canvas', group = {} }: Partial<Omit<TypingSession, 'id'>> = {},
  ): void {
    if (this.editor.scene.nodes.get(id)?.record.locked)
      return this.editor.notice.set({ name: 'locked' });
    const current = this.session.get();
    this.caretLine = undefined;
    if (current?.id !== id) this.drawnHeight.set(0);
    this.session.set(
      current?.id === id ? { ...current, field, place } : { id, field, place, group },
    );
    this.editor.select([id]);
  }

  stop(): void {
    this.session.set(null);
  }

  drawnRect({ id, rect }: SceneNode): Rect {
    return this.session.get()?.id === id
      ? { ...rect, h: Math.max(rect.h, this.drawnHeight.get()) }
      : rect;
  }

  /** Keeps the caret's line clear of the keyboard and the floating controls. */
  keepInView(caretLine = this.caretLine): void {
    this.caretLine = this.session.get() ? caretLine : undefined;
    if (this.caretLine) this.editor.camera.reveal(this.caretLine);
  }

  /** False if it was refused. */
  changeContent(id: string, content: object, { h }: ContentChange = {}): boolean {
    const node = this.card(id);
    const current = this.session.get();
    const session = current?.id === id ? current : null;
    if (!node) return false;
    const change = {
      ...update('cards', id, { content }),
      base: { content: session?.draft ?? node.record.content },
    };
    const group = session?.group ?? {};
    if (
      !this.editor.commit([change, ...(h ? this.resizing(node, h) : [])], {
        group,
        unhurried: session !== null,
      })
    )
      return false;
    if (session) this.session.set({ ...session, draft: content });
    this.measure(id, group);
    return true;
  }

  /** A section's title, or an arrow's label. False if it was refused. */
  changeWords(text: string): boolean {
    const session = this.session.get();
    if (!session) return false;
    const { id, group } = session;
    const change = this.editor.scene.nodes.has(id)
      ? update('sections', id, { title: text })
      : update('arrows', id, { label: text || null });
    return this.editor.commit([change], { group, unhurried: true });
  }

  /** Has a card grow to hold its content. Within one undo step it may shrink back to where it began. */
  measure(id: string, group: unknown): void {
    const h = this.card(id)?.rect.h ?? 0;
    const last = this.growth;
    this.growth = {
      id,
      group,
      leastHeight: last?.id === id && last.group === group ? Math.min(last.leastHeight, h) : h,
    };
    this.toMeasure.set({ id });
  }

  /** From the view: the height that the card's content needs. */
  reportHeight(request: { id: string }, needed: number): void {
    const node = this.card(request.id);
    if (!node || !this.growth || request !== this.toMeasure.get()) return;
    this.toMeasure.set(null);
    const h = Math.max(this.growth.leastHeight, Math.ceil(needed));
    if (Math.abs(h - node.rect.h) >= 1)
      this.editor.commit(this.resizing(node, h), { group: this.growth.group, unhurried: true });
  }

  private resizing(node: CardNode, h: number): Operation[] {
    const edit = new Edit(this.editor.scene);
    edit.reshape(node, { ...node.rect, h });
    edit.file(node, node.parentId);
    makeRoomFor(edit, node.id);
    return edit.operations();
  }

  private card(id: string): CardNode | undefined {
    const node = this.editor.scene.nodes.get(id);
    return node?.resource === 'cards' ? node : undefined;
  }
}
