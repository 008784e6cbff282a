import { type ReactNode, useState } from 'react';

import { selectUser } from '@/services/session/sessionSlice';
import { CurrentUserContext } from '@/services/session/useCurrentUser';
import { useAppSelector } from '@/services/store/hooks';

/** Keeps the last user after a sign-out, because screens and sheets render once more as they close. */
export function CurrentUserProvider({ children }: { children: ReactNode }) {
  const user = useAppSelector(selectUser);
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) setLastUser(user);
  return <CurrentUserContext value={user ?? lastUser}>{children}</CurrentUserContext>;
}
