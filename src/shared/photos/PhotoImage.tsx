import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { selectIsOnline } from '@/services/store/deviceStatusSlice';
import { useAppSelector } from '@/services/store/hooks';

import { usePhotoSource } from './usePhotoSource';

interface PhotoImageProps {
  uri: string;
  label: string;
  contentFit: ImageContentFit;
  /** Shown when the photo cannot be loaded. */
  fallback: ReactNode;
}

/** Fills its parent. A failed load is tried again when `uri` or the connectivity changes. */
export function PhotoImage({ uri, label, contentFit, fallback }: PhotoImageProps) {
  const source = usePhotoSource(uri);
  const attemptKey = `${uri} ${useAppSelector(selectIsOnline)}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  if (failedAttemptKey === attemptKey) return fallback;
  return (
    <Image
      source={source}
      // A recycled list row would otherwise show its previous photo until this one has loaded.
      recyclingKey={uri}
      accessibilityLabel={label}
      contentFit={contentFit}
      onError={() => setFailedAttemptKey(attemptKey)}
      onLoad={() => setFailedAttemptKey(undefined)}
      style={StyleSheet.absoluteFill}
    />
  );
}
