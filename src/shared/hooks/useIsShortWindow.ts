import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 640;

/** True on a small phone, and on a larger one whose text size leaves as few lines. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale <= MAX_SHORT_WINDOW_HEIGHT;
}
