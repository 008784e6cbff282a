import { useState } from 'react';

import type { Coordinates } from '@/services/device/location';

import { formatCoordinates, parseCoordinates } from './coordinates';
import { useCurrentPosition } from './useCurrentPosition';
import { usePositionRequest } from './usePositionRequest';

interface PinDraft {
  /** The only record of the pin: the map and the GPS write their coordinates here. */
  text: string;
  /** Increases whenever the camera must move to the pin. Dragging the map leaves it alone. */
  focusRevision: number;
  /** Set while the pin is a GPS fix. */
  accuracyM?: number;
}

export function usePinEditor(initialPin: Coordinates | null) {
  const currentPosition = useCurrentPosition();
  const [startPosition, setStartPosition] = useState<Coordinates | null>(null);
  const [draft, setDraft] = useState<PinDraft>({
    text: initialPin ? formatCoordinates(initialPin) : '',
    focusRevision: 0,
  });
  const pin = parseCoordinates(draft.text);
  // Without a pin the map starts at the user's position, but a late fix must not undo a drag.
  if (currentPosition && !startPosition && draft.text === '') setStartPosition(currentPosition);

  function setText(text: string, accuracyM?: number) {
    const increment = parseCoordinates(text) ? 1 : 0;
    setDraft(({ focusRevision }) => ({
      text,
      accuracyM,
      focusRevision: focusRevision + increment,
    }));
  }

  const positionRequest = usePositionRequest(position =>
    setText(formatCoordinates(position), position.accuracyM),
  );
  const focusPoint = pin ?? startPosition;

  return {
    ...positionRequest,
    text: draft.text,
    pin,
    accuracyM: draft.accuracyM,
    setText: (text: string) => setText(text),
    mapProps: {
      focus: focusPoint ? [focusPoint] : [],
      focusKey: [draft.focusRevision, startPosition !== null].join(),
      onCenterChange: (center: Coordinates) =>
        setDraft(({ focusRevision }) => ({ text: formatCoordinates(center), focusRevision })),
    },
  };
}
