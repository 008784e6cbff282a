import type { StaffLocationList } from '@/services/api';

/** Live technicians who all stand at one position. */
export function buildStaffLocations(displayNames: string[]): StaffLocationList {
  const serverTime = '2027-01-12T02:00:00Z';
  return {
    serverTime,
    items: displayNames.map((displayName, index) => ({
      userId: `technician-${index}`,
      displayName,
      phone: '',
      role: 'technician',
      gpsIntervalSec: 60,
      date: '2027-01-12',
      checkInAt: '2027-01-12T01:00:00Z',
      position: { lat: -6.93, lng: 107.71, accuracyM: 8, at: serverTime, mocked: false },
      isLive: true,
      currentTicket: null,
    })),
  };
}
