import { createContext, useContext } from 'react';

import type { UserResponse } from '@/services/api';

export const CurrentUserContext = createContext<UserResponse | null>(null);

/** Returns the signed-in user. Only for screens behind the sign-in. */
export function useCurrentUser(): UserResponse {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}
