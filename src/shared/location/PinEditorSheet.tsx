import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useDevice } from '@/services/device/DeviceContext';
import type { Coordinates } from '@/services/device/location';
import { TextInput } from '@/shared/form/TextInput';
import { useAction } from '@/shared/hooks/useAction';
import { Sheet } from '@/shared/overlay/Sheet';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { InputScrollView } from '@/shared/ui/InputScrollView';
import { spacing } from '@/theme';

import { MapPin } from './MapPin';
import { PositionFailureBanner } from './PositionFailureBanner';
import { usePinEditor } from './usePinEditor';

const MAX_LINK_LENGTH = 2000;

interface PinEditorSheetProps {
  value: Coordinates | null;
  /** The sheet closes once this resolves, and shows the error if it rejects. */
  onSave: (pin: Coordinates) => unknown;
  onClose: () => void;
}

/** Sets a pin from the current location, by moving the map, or from pasted coordinates. */
export function PinEditorSheet({ value, onSave, onClose }: PinEditorSheetProps) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const editor = usePinEditor(value);
  const { pin, text, accuracyM } = editor;
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const save = useAction(async () => {
    setHasTriedSaving(true);
    if (!pin) return;
    await onSave(pin);
    onClose();
  });

  function getError(): string | undefined {
    if (pin) return undefined;
    if (text.includes('://')) return t('subscribers.pin.linkWithoutCoordinates');
    return hasTriedSaving ? t('subscribers.pin.invalid') : undefined;
  }

  function getHint(): string | undefined {
    if (accuracyM) return t('subscribers.pin.accuracy', { count: Math.ceil(accuracyM) });
    return MapView ? t('subscribers.pin.dragHint') : undefined;
  }

  const controls = (
    <>
      {editor.failure && <PositionFailureBanner failure={editor.failure} />}
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('subscribers.pin.useCurrentLocation')}
        isLoading={editor.isLocating}
        onPress={editor.requestPosition}
      />
      <TextInput
        label={t('subscribers.pin.coordinates')}
        placeholder="-6.9312, 107.7178"
        value={text}
        onChangeText={editor.setText}
        onSubmitEditing={Keyboard.dismiss}
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LINK_LENGTH}
        hint={getHint()}
        error={getError()}
        accessory={
          text !== '' && (
            <IconButton icon="close" label={t('common.clear')} onPress={() => editor.setText('')} />
          )
        }
      />
    </>
  );

  return (
    <Sheet
      hasInput
      hasList={MapView !== null}
      title={t('subscribers.pin.title')}
      onClose={onClose}
      footer={
        <Button label={t('subscribers.pin.save')} isLoading={save.isRunning} onPress={save.run} />
      }
    >
      {MapView ? (
        <>
          <View style={styles.map}>
            <MapView {...editor.mapProps} style={StyleSheet.absoluteFill} />
            <MapPin />
          </View>
          <InputScrollView style={styles.scrollView} contentContainerStyle={styles.controls}>
            {controls}
          </InputScrollView>
        </>
      ) : (
        <>
          <Banner tone="info" icon="map-outline" message={t('subscribers.pin.noMap')} />
          {controls}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: '28%', overflow: 'hidden' },
  scrollView: { flexGrow: 0 },
  controls: { gap: spacing.md, padding: spacing.lg },
});
