import { newId } from '@corkloom/core';
import type { Tabs } from '../device/device';
import type { FileFolder, Picture } from '../device/files';
import type { AppState, AppStore } from '../store/createStore';
import { draftChanged, draftsWithWords } from '../store/draftsSlice';
import { nextOrder, type FileOwner, type QueuedWrite } from '../store/queueSlice';
import { PROJECT_LIST } from '../store/recordsSlice';
import { selectIsLoaded, selectProject, selectTables } from '../store/selectors';
import type { Journal } from './Journal';

interface KeeperParts {
  store: AppStore;
  journal: Journal;
  tabs: Tabs;
  folder: FileFolder;
  stopped: AbortSignal;
}

/** A field's claim on what it shows and has not saved. */
export interface Hold {
  /** It has been saved, or the person chose to discard it. */
  drop(): void;
  /** Puts it in Not saved. */
  release(): void;
}

export interface WordHold extends Hold {
  keep(title: string, words: string): void;
}

const lockOf = (id: string): string => `words/${id}`;

function entryOf(
  state: AppState,
  fields: Pick<QueuedWrite, 'id' | 'title' | 'words' | 'upload' | 'isHeld'>,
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

/** Stores words and pictures that are entered but not saved, and puts them in Not saved if their place goes away. */
export class Keeper {
  private readonly watched = new Set<string>();

  constructor(private readonly parts: KeeperParts) {}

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

  holdWords(): WordHold {
    const { store, journal } = this.parts;
    const { id, release } = this.lock();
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

  holdPicture(title: string, owner: FileOwner, { uri, name, mimeType, bytes }: Picture): Hold {
    const { store, journal, tabs, folder } = this.parts;
    const { id, release } = this.lock();
    const upload = { owner, name, mimeType, bytes, isPicture: true };
    // In turn with saving, which moves the original away. A full device is reported when saving.
    const copied = tabs
      .exclusively('files', async () => {
        await folder.copy(id, uri);
        await journal.change({
          put: [entryOf(store.getState(), { id, title, upload, isHeld: true })],
        });
      })
      .catch(() => undefined);
    const drop = async (): Promise<void> => {
      await copied;
      await journal.change({ remove: [id] });
      release();
      // A copy that cannot be removed now is swept at the next start.
      await folder.remove(id).catch(() => undefined);
    };
    return { drop: () => void drop(), release: () => void copied.then(release) };
  }

  /** A hold is a lock, so that it also ends with a tab or an app that is closed without warning. */
  private lock(): { id: string; release: () => void } {
    const id = newId();
    let release!: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    void this.parts.tabs.exclusively(lockOf(id), () => released);
    return { id, release };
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
    for (const [key, words] of draftsWithWords(state.drafts)) {
      const [projectId = '', , cardId = ''] = key.split('/');
      if (!isGone(state, projectId, cardId)) continue;
      const card = selectTables(earlier, projectId)['work-cards'][cardId];
      const title = card?.title ?? selectProject(earlier, projectId)?.name ?? '';
      const entry = entryOf(
        store.getState(),
        { id: newId(), title, words },
        `${projectId}/${cardId}`,
      );
      void journal.change({ put: [entry] });
      store.dispatch(draftChanged({ key, text: '' }));
    }
  }
}
