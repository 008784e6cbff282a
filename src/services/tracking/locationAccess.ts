import { shallowEqual } from 'react-redux';

import type { LocationAccess } from '@/services/device/location';
import { reportFailure } from '@/services/store/reportFailure';
import type { AppThunk } from '@/services/store/types';

import { accessChanged, selectLocationAccess } from './trackingSlice';

export type AccessProblem =
  'undetermined' | 'denied' | 'serviceOff' | 'approximate' | 'backgroundDenied';

/** Returns the problem that the user must solve first, or null. */
export function getAccessProblem(access: LocationAccess | null): AccessProblem | null {
  if (!access) return null;
  if (access.foreground !== 'granted') return access.foreground;
  if (!access.isServiceEnabled) return 'serviceOff';
  if (!access.isPrecise) return 'approximate';
  return access.background === 'granted' ? null : 'backgroundDenied';
}

/** True if `problem` leaves the app without any position. */
export function isBlockingProblem(problem: AccessProblem | null): boolean {
  return problem === 'undetermined' || problem === 'denied' || problem === 'serviceOff';
}

/**
 * After each launch, iOS reports a refused background permission as `undetermined`, but shows no
 * prompt for it until the foreground permission has been reset.
 */
function keepBackgroundRefusal(
  access: LocationAccess,
  previous: LocationAccess | null,
): LocationAccess {
  const wasAnswered = previous?.foreground === 'granted' && previous.background !== 'undetermined';
  return wasAnswered && access.foreground === 'granted' && access.background === 'undetermined'
    ? { ...access, background: 'denied' }
    : access;
}

function storeAccess(reportedAccess: LocationAccess): AppThunk<LocationAccess> {
  return (dispatch, getState) => {
    const previous = selectLocationAccess(getState());
    const access = keepBackgroundRefusal(reportedAccess, previous);
    if (!shallowEqual(access, previous)) dispatch(accessChanged(access));
    return access;
  };
}

/** Never rejects. */
export function refreshLocationAccess(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { device }) =>
    device.location
      .getAccess()
      .then(access => void dispatch(storeAccess(access)), reportFailure(device));
}

/** The system shows its prompt only while it may still ask. */
export function requestLocationAccess(
  scope: 'foreground' | 'background',
): AppThunk<Promise<LocationAccess>> {
  return async (dispatch, _getState, { device: { location } }) => {
    const access = await (scope === 'foreground'
      ? location.requestForegroundPermission()
      : location.requestBackgroundPermission());
    return dispatch(storeAccess(access));
  };
}

/** Shows the system's prompt for a permission that was never asked for, or else its settings. */
export function resolveAccessProblem(problem: AccessProblem): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, { device: { links } }) => {
    if (problem === 'serviceOff') return links.openLocationSettings();
    if (problem === 'undetermined') return dispatch(requestLocationAccess('foreground'));
    const canAsk = selectLocationAccess(getState())?.background === 'undetermined';
    if (problem === 'backgroundDenied' && canAsk) {
      return dispatch(requestLocationAccess('background'));
    }
    return links.openAppSettings();
  };
}
