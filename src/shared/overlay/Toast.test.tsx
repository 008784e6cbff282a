import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import { createPage } from '../../../test/fakeApi';
import { fill, press, renderApp } from '../../../test/renderApp';

const TOAST_TEXT = 'Plan saved';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function savePlan() {
  await renderApp({ role: 'admin', handlers: { 'GET /plans': createPage([]), 'POST /plans': {} } });
  await press('More', 'tab');
  await press(/^Plans/);
  await press('Add');
  await fill('Name', 'Home 20');
  await fill('Speed (Mbps)', '20');
  await fill('Monthly price', '200000');
  await press('Save');
  await screen.findByText(TOAST_TEXT);
}

async function openDialog() {
  await press('Add');
  await fill('Name', 'Home 50');
  await press('Close');
}

/** Returns the distance from the top of the screen to the area that the dialog may use. */
function getDialogInset(): number {
  for (let view = screen.getByLabelText('Discard your changes?').parent; view; view = view.parent) {
    const paddingTop = StyleSheet.flatten(view.props.style)?.paddingTop;
    if (paddingTop !== undefined) return paddingTop;
  }
  return 0;
}

function reportToastHeight(height: number) {
  fireEvent(screen.getByText(TOAST_TEXT), 'layout', { nativeEvent: { layout: { height } } });
}

it('takes its height from the room of an open dialog', async () => {
  await savePlan();
  await openDialog();
  const initialInset = getDialogInset();

  reportToastHeight(70);

  expect(getDialogInset()).toBe(initialInset + 70);
});

it('is drawn once while a dialog covers its screen', async () => {
  await savePlan();

  await openDialog();

  expect(screen.getAllByText(TOAST_TEXT, { includeHiddenElements: true })).toHaveLength(1);
});

it('disappears when the keyboard opens', async () => {
  await savePlan();

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));

  expect(screen.queryByText(TOAST_TEXT)).toBeNull();
});
