import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, radius, type Tone, TOUCH_TARGET_SIZE, useTheme } from '@/theme';

const HALO_SIZE = 60;

interface MapBubbleProps {
  tone: Tone;
  size?: number;
  isSelected?: boolean;
  /** White initials, a number or an icon. */
  children: ReactNode;
}

/** The view of a map marker. */
export function MapBubble({ tone, size = 40, isSelected, children }: MapBubbleProps) {
  const styles = useStyles();
  const { solid } = useTheme().tones[tone];
  const frameSize = isSelected ? HALO_SIZE : TOUCH_TARGET_SIZE;
  return (
    <View aria-hidden style={[styles.centered, { width: frameSize, height: frameSize }]}>
      {isSelected && <View style={[styles.halo, { backgroundColor: solid }]} />}
      <View
        style={[
          styles.centered,
          styles.bubble,
          { width: size, height: size, backgroundColor: solid },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radius.pill,
    opacity: 0.3,
  },
  bubble: { borderRadius: radius.pill, borderWidth: 2.5, borderColor: colors.onPrimary },
}));
