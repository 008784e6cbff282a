export const tracking = {
  service: {
    title: 'Sharing your location',
    body: 'The office sees where you are until you check out.',
  },
  statusLine: {
    sharing: 'sharing location',
    whileOpen: 'sharing location while open',
    notSharing: 'not sharing location',
  },
  startFailed: 'Location sharing could not start. Sambung keeps trying.',
  access: {
    undetermined: {
      title: 'Check-in needs your location',
      message:
        'Sambung records where you check in, and shares your location with the office only until you check out.',
      warning: 'Your location is not shared, because Sambung may not use it yet.',
      action: 'Allow location',
    },
    denied: {
      title: 'Location permission is off',
      message:
        'Checking in records where you are, so it needs your location. Allow it for Sambung in settings.',
      warning: 'Your location is not shared, because location permission is off.',
      action: 'Open settings',
    },
    serviceOff: {
      title: 'Location is switched off',
      message: 'Checking in records where you are. Switch on location on this phone.',
      warning: 'Your location is not shared, because location is switched off on this phone.',
      action: 'Switch on',
    },
    approximate: {
      title: 'Your location is only approximate',
      message:
        'You can check in, but the office cannot see you on the map. Switch on precise location for Sambung in settings.',
      warning: 'An approximate location is too rough to share. Switch on precise location.',
      action: 'Open settings',
    },
    backgroundDenied: {
      title: 'Background location is off',
      message: 'Choose “Allow all the time” for Sambung in settings.',
      warning: 'Background location is off. Tracking runs only while the app is open.',
      action: 'Allow',
    },
  },
  backgroundRequest: {
    title: 'Keep sharing from your pocket',
    message:
      'Sambung sends your location to the office while you are checked in, also when the app is closed. It stops when you check out. On the next screen, choose to allow it all the time.',
    confirm: 'Continue',
    cancel: 'Not now',
  },
  gap: {
    title: 'Location sharing was interrupted',
    message:
      'A battery saver may have stopped Sambung. In its settings, set Battery to Unrestricted and allow Autostart if your phone has it. Do not swipe the app away during work.',
    dismiss: 'Got it',
  },
  accuracy: 'within {{count}}\u00a0m',
  sharing: {
    sharing: 'Sharing your location',
    whileOpen: 'Sharing while the app is open',
    notSharing: 'Your location is not shared',
    interval: 'Every {{count}} seconds until check-out',
    onlyAtWork: 'Shared only while checked in',
  },
  freshness: { live: 'Live', stale: 'Stale', noPosition: 'No position' },
  map: {
    showList: 'Show as a list',
    showMap: 'Show on the map',
    showEveryone: 'Fit everyone on the map',
    clusterTitle: 'Staff around here',
    lastPosition: 'Last position',
    noTicket: 'No ticket in progress',
    noPositionHint:
      'Their phone has sent no position since the check-in. It may have no signal, or its location may be off.',
    mocked: 'This position came from a mock location app.',
    noMap:
      'This version of the app has no map. Open a person, then tap their coordinates to see them in your map app.',
    emptyTitle: 'Nobody is checked in',
    emptyMessage: 'Collectors and technicians appear here between their check-in and check-out.',
    openAttendance: 'See today’s attendance',
  },
  trail: {
    title: 'Trail',
    open: 'See the day’s trail',
    distance: 'Distance',
    positionCount: '{{count}} positions',
    positionCount_one: '1 position',
    first: 'First position',
    last: 'Last position',
    stop: 'Stopped for {{duration}}',
    gap: 'No position for {{duration}}',
    markerLabel: 'Marker: {{title}}, {{time}}',
    mocked: 'Some of these positions came from a mock location app.',
    emptyTitle: 'No positions on this day',
    emptyWithCheckIn:
      '{{name}} checked in at {{time}}, but no position is stored. Positions are kept for 90 days.',
    emptyWithoutCheckIn: '{{name}} did not check in, and nobody is tracked outside work.',
  },
  errors: {},
};
