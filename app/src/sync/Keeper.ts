import { newId } from '@corkloom/core';
import type { Tabs } from '../device/device';
import type { AppState, AppStore } from '../store/createStore';
import { nextOrder, type QueuedWrite } from '../store/queueSlice';
import { PROJECT_LIST } from '../store/recordsSlice';
import { selectIsLoaded, selectProject, selectTables } from '../store/selectors';
import { draftChanged } from '../store/viewsSlice';
import type { Journal } from './Journal';

interface WordKeeperParts {
  store: AppStore;
  journal: Journal;
  tabs: Tabs;
  stopped: AbortSignal;
}

/** A field's claim on the unsaved words that it shows. */
export interface Hold {
  keep(title: string, words: string): void;
  /** They have been saved, or the person chose to discard them. */
  drop(): void;
  /** Puts them in Not saved. */
  release(): void;
}

const lockOf = (id: string): string => `words/${id}`;

function entryOf(
  state: AppState,
  fields: Pick<QueuedWrite, 'id' | 'title' | 'words' | 'isHeld'>,
  groupId = fields.id,
): QueuedWrite {
  return {
    ...fields,
    order: nextOrder(state.queue),
    placeId: '',
    parentIds: [],
    operations: [],
    surroundings: {},
    attempted: false,
    refusal: { code: 'unfinished', groupId },
  };
}

function isGone(state: AppState, projectId: string, cardId?: string): boolean {
  if (!selectProject(state, projectId)) return selectIsLoaded(state, PROJECT_LIST);
  return (
    !!cardId &&
    selectIsLoaded(state, projectId) &&
    !selectTables(state, projectId)['work-cards'][cardId]
  );
}

/** Stores words that are typed but not saved, and puts them in Not saved if their place goes away. */
export class WordKeeper {
  private readonly watched = new Set<string>();

  constructor(private readonly parts: WordKeeperParts) {}

  /** Call once the queue has been read. */
  start(): void {
    const { store, stopped } = this.parts;
    if (stopped.aborted) return;
    let earlier = store.getState();
    let isLooking = false;
    const look = (): void => {
      if (isLooking) return;
      isLooking = true;
      const state = store.getState();
      for (const { id, isHeld } of state.queue) if (isHeld) this.watch(id);
      this.rescueDrafts(state, earlier);
      earlier = state;
      isLooking = false;
    };
    stopped.addEventListener('abort', store.subscribe(look));
    look();
  }

  /** It is a lock, so it also ends with a tab or an app that is closed without warning. */
  hold(): Hold {
    const { store, journal, tabs } = this.parts;
    const id = newId();
    let release!: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    void tabs.exclusively(lockOf(id), () => released);
    return {
      keep(title, words) {
        void journal.change({
          put: [entryOf(store.getState(), { id, title, words, isHeld: true })],
        });
      },
      drop: () => void journal.change({ remove: [id] }).then(release),
      release,
    };
  }

  private watch(id: string): void {
    const { store, journal, tabs } = this.parts;
    if (this.watched.has(id)) return;
    this.watched.add(id);
    void tabs.exclusively(lockOf(id), async () => {
      await journal.load([id]);
      const left = store.getState().queue.find(write => write.id === id);
      if (left?.isHeld) await journal.change({ put: [{ ...left, isHeld: false }] });
    });
  }

  /** Takes the drafts whose card or board has gone. */
  private rescueDrafts(state: AppState, earlier: AppState): void {
    const { store, journal } = this.parts;
    for (const [projectId, { drafts = {} }] of Object.entries(state.views)) {
      for (const [key, words] of Object.entries(drafts)) {
        const [, cardId = ''] = key.split('/');
        if (!words.trim() || !isGone(state, projectId, cardId)) continue;
        const card = selectTables(earlier, projectId)['work-cards'][cardId];
        const title = card?.title ?? selectProject(earlier, projectId)?.name ?? '';
        const entry = entryOf(
          store.getState(),
          { id: newId(), title, words },
          `${projectId}/${cardId}`,
        );
        void journal.change({ put: [entry] });
        store.dispatch(draftChanged({ projectId, key, text: '' }));
      }
    }
  }
}
