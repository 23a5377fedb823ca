import {createContext, useContext} from 'react';
import type {UserRead} from '../../../services/api';

export const CurrentUserContext = createContext<UserRead | null>(null);

/** Available while signed in. */
export function useCurrentUser(): UserRead {
  const user = useContext(CurrentUserContext);
  if (user === null) {
    throw new Error('useCurrentUser requires a CurrentUserContext ancestor');
  }
  return user;
}
