export const subscribers = {
  pin: {
    title: 'Location pin',
    previewLabel: 'Map with a pin at {{coordinates}}',
    coordinates: 'Coordinates or maps link',
    dragHint: 'Move the map until the pin is on the house.',
    accuracy: 'From GPS, accurate to about {{count}} m.',
    useCurrentLocation: 'Use my location',
    save: 'Save pin',
    invalid: 'Enter latitude, then longitude, such as -6.9312, 107.7178',
    linkWithoutCoordinates:
      'This link has no coordinates. Open it, press and hold the house, and copy the numbers.',
    noMap: 'This app was installed without a map. Use your location, or paste coordinates.',
    failures: {
      denied: 'Sambung is not allowed to use your location.',
      serviceDisabled: 'Location is turned off on this phone.',
      noFix: 'No GPS signal. Step outside and try again.',
    },
  },
  errors: {},
};
