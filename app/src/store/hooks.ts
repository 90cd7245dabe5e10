import type { User } from '@corkloom/core';
import { useRef } from 'react';
import { useSelector } from 'react-redux';
import type { AppState } from './createStore';
import { selectUser } from './selectors';

export const useAppSelector = useSelector.withTypes<AppState>();

/** The signed-in user. A screen that is on its way out after a sign-out keeps the last one. */
export function useUser(): User {
  const user = useAppSelector(selectUser);
  const last = useRef(user);
  last.current = user ?? last.current;
  if (!last.current) throw new Error('useUser needs a signed-in user');
  return last.current;
}
