import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/services/store/hooks';
import { selectServerUrl } from '@/services/store/preferencesSlice';
import { readToken } from '@/services/store/readToken';

/** Only a path on the app's own server gets the token. Returns null while the token is read. */
export function usePhotoSource(uri: string): ImageSource | null {
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(selectServerUrl);
  const [token, setToken] = useState<string | null>();
  useEffect(() => {
    void dispatch(readToken()).then(setToken);
  }, [dispatch]);

  return useMemo(() => {
    if (!uri.startsWith('/')) return { uri };
    if (token === undefined) return null;
    return { uri: serverUrl + uri, headers: { Authorization: `Bearer ${token}` } };
  }, [uri, serverUrl, token]);
}
