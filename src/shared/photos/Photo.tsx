import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';
import { createStyleHook, radius, spacing } from '@/theme';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoProps {
  /** A path on the server, such as `/uploads/a.jpg`, or the URI of a local file. */
  uri: string;
  label: string;
  size?: number;
  /** Marks a photo that is waiting in the queue. */
  isPending?: boolean;
  /** By default, a press opens this photo alone in a `PhotoViewer`. */
  onPress?: () => void;
}

/** A square thumbnail. */
export function Photo({ uri, label, size = 72, isPending, onPress }: PhotoProps) {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => (onPress ? onPress() : setIsViewerOpen(true))}
        style={[styles.frame, { width: size, height: size }]}
      >
        <PhotoImage
          uri={uri}
          label={label}
          contentFit="cover"
          fallback={<Icon name="image-off-outline" color="secondaryText" />}
        />
        {isPending && (
          <View style={styles.pendingMark}>
            <Icon name="cloud-upload-outline" size={14} tone="warning" />
          </View>
        )}
      </Touchable>
      {isViewerOpen && <PhotoViewer uris={[uri]} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  pendingMark: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.warning.background,
  },
}));
