import type { User } from '@corkloom/core';
import type { AxiosRequestConfig } from 'axios';
import { useCallback } from 'react';
import { useServices } from '../services';
import { userFetched } from '../store/sessionSlice';

/** Sends a request that answers with the changed user. Projects carry names and limits, so they follow. */
export function useAccountChange(): (request: AxiosRequestConfig) => Promise<void> {
  const { workspace } = useServices();
  return useCallback(
    async request => {
      try {
        workspace.store.dispatch(userFetched(await workspace.api.request<User>(request)));
      } finally {
        // A request whose answer was lost may have taken effect too.
        void workspace.refresh();
      }
    },
    [workspace],
  );
}
