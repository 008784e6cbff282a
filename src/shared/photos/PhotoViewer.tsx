import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/shared/overlay/Overlay';
import { Toast } from '@/shared/overlay/Toast';
import { IconButton } from '@/shared/ui/IconButton';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, spacing } from '@/theme';

import { PhotoImage } from './PhotoImage';
import { Zoomable } from './Zoomable';

interface PhotoViewerProps {
  /** As for `Photo`. */
  uris: string[];
  initialIndex?: number;
  onClose: () => void;
  /** Adds a Delete button for the photo at `index`. */
  onDelete?: (index: number) => void;
  /** Limits the Delete button to some of the photos. */
  isDeletable?: (index: number) => boolean;
}

/** Covers the screen while it is mounted. */
export function PhotoViewer({
  uris,
  initialIndex = 0,
  onClose,
  onDelete,
  isDeletable = () => true,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const index = Math.min(selectedIndex, uris.length - 1);
  const uri = uris[index];
  if (uri === undefined) return null;

  function changePage(step: number) {
    if (uris[index + step] !== undefined) setSelectedIndex(index + step);
  }

  const title =
    uris.length === 1
      ? t('sync.photos.single')
      : t('sync.photos.title', { number: index + 1, count: uris.length });
  return (
    <Overlay label={title} position="fullScreen" onClose={onClose} style={styles.viewer}>
      <StatusBar barStyle="light-content" />
      <Row gap="md" style={[styles.bar, { marginTop: insets.top }]}>
        <IconButton variant="hero" icon="close" label={t('common.close')} onPress={onClose} />
        <Text role="heading" variant="subheading" color="onPrimary" style={styles.title}>
          {title}
        </Text>
        {onDelete && isDeletable(index) && (
          <IconButton
            variant="hero"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={() => onDelete(index)}
          />
        )}
      </Row>
      <Column grow>
        <Zoomable key={uri} onSwipe={changePage}>
          <PhotoImage
            uri={uri}
            label={title}
            contentFit="contain"
            fallback={
              <Text color="onPrimary" align="center" style={styles.bar}>
                {t('sync.photos.loadFailed')}
              </Text>
            }
          />
        </Zoomable>
        <Toast edge="top" />
      </Column>
      <View style={{ marginBottom: insets.bottom }}>
        {uris.length > 1 && (
          <Row justify="space-between" style={styles.bar}>
            <IconButton
              variant="hero"
              icon="chevron-left"
              label={t('sync.photos.previous')}
              disabled={index === 0}
              onPress={() => changePage(-1)}
            />
            <IconButton
              variant="hero"
              icon="chevron-right"
              label={t('sync.photos.next')}
              disabled={index === uris.length - 1}
              onPress={() => changePage(1)}
            />
          </Row>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  viewer: { ...StyleSheet.absoluteFill, backgroundColor: colors.photoBackdrop },
  bar: { padding: spacing.lg },
  title: { flex: 1 },
}));
