import type { ServerConfig } from '@corkloom/core';
import { configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { CacheWriter } from './CacheWriter';
import { draftsSlice, type Drafts } from './draftsSlice';
import { preferencesSlice, type Preferences } from './preferencesSlice';
import { progressSlice } from './progressSlice';
import { queueReducer, type QueuedWrite } from './queueSlice';
import { RecordsLayout } from './RecordsLayout';
import { recordsReducer, type RecordsState } from './recordsSlice';
import { sessionSlice, type SessionState } from './sessionSlice';
import { STORED_VERSION, type Shelf } from './Shelf';
import { SliceStorage, type Layout } from './SliceStorage';
import { statusSlice, storageFaultChanged, type StatusState } from './statusSlice';
import { viewsSlice, type ProjectView } from './viewsSlice';
import { configSlice } from './configSlice';

export interface AppState {
  config: ServerConfig;
  preferences: Preferences;
  session: SessionState;
  records: RecordsState;
  views: Record<string, ProjectView>;
  drafts: Drafts;
  queue: readonly QueuedWrite[];
  progress: Record<string, number>;
  status: StatusState;
}

export type AppStore = Store<AppState>;

export interface PersistedStore {
  store: AppStore;
  rehydrated: Promise<void>;
  /** Stores the cache now, and tells whether that worked. */
  flush: () => Promise<boolean>;
}

export function createStore(shelf: Shelf): PersistedStore {
  const storages: SliceStorage[] = [];
  const writer = new CacheWriter({
    shelf,
    gather() {
      // This hands over at once what redux-persist would hand over a key at a time.
      void persistor.flush();
      return storages;
    },
    onFault: () => store.dispatch(storageFaultChanged('write')),
  });
  const listener = {
    onChange: writer.saveSoon,
    onReadFault: () => store.dispatch(storageFaultChanged('read')),
  };

  function persisted<State extends object>(
    key: string,
    reducer: Reducer<State>,
    layout?: Layout,
  ): Reducer<State> {
    const initialState = reducer(undefined, { type: 'start' });
    const storage = new SliceStorage(shelf, key, initialState, listener, layout);
    storages.push(storage);
    // Without `timeout: 0`, a slow read is taken for an empty one.
    const config = {
      key,
      storage,
      version: STORED_VERSION,
      timeout: 0,
      serialize: false,
      deserialize: false,
    };
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  const store: AppStore = configureStore<AppState>({
    reducer: {
      config: persisted('config', configSlice.reducer),
      preferences: persisted('preferences', preferencesSlice.reducer),
      session: persisted('session', sessionSlice.reducer),
      records: persisted('records', recordsReducer, new RecordsLayout()),
      views: persisted('views', viewsSlice.reducer),
      drafts: persisted('drafts', draftsSlice.reducer),
      queue: queueReducer,
      progress: progressSlice.reducer,
      status: statusSlice.reducer,
    },
    middleware: defaults => defaults({ serializableCheck: false, immutableCheck: false }),
  });

  let markRehydrated: () => void;
  const rehydrated = new Promise<void>(resolve => (markRehydrated = resolve));
  const persistor = persistStore(store, null, () => markRehydrated());

  return { store, rehydrated, flush: () => writer.save() };
}
