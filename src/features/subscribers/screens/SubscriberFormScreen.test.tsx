import { screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';

import type { FakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { createErrorResponse, createPage } from '../../../../test/fakeApi';
import { fill, press, renderApp } from '../../../../test/renderApp';

const SUBSCRIBER = {
  id: 's1',
  number: '000412',
  name: 'Siti Rahayu',
  phone: '+6281234567890',
  address: 'Jl. Melati No. 12',
  lat: null,
  lng: null,
  area: '',
  odp: '',
  notes: '',
  status: 'active',
  planId: 'p1',
  planName: 'Home 10',
  planSpeedMbps: 10,
  planMonthlyPrice: 150_000,
  customPrice: 125_000,
  effectivePrice: 125_000,
  outstandingBalance: 0,
  dueDay: 10,
  billingStartPeriod: null,
  routerId: 'r1',
  routerName: 'Cibiru',
  pppUsername: 'siti',
  collectorId: null,
  collectorName: null,
  isolationReason: null,
  createdAt: '2026-01-01T00:00:00Z',
};
const PLANS = [
  { id: 'p1', name: 'Home 10', speedMbps: 10, monthlyPrice: 150_000 },
  { id: 'p2', name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000 },
];

async function openEditForm(device: Partial<FakeDevice> = {}) {
  const app = await renderApp({
    role: 'admin',
    device,
    handlers: {
      'GET /plans': createPage(PLANS),
      'GET /subscribers': createPage([SUBSCRIBER]),
      'GET /subscribers/s1': SUBSCRIBER,
      'PATCH /subscribers/s1': SUBSCRIBER,
    },
  });
  await press('Subscribers', 'tab');
  await press(/Siti Rahayu/);
  await press('Edit');

  async function saveChanges() {
    await press('Save');
    await screen.findByText('Subscriber saved');
    return app.fakeApi.listRequests('PATCH /subscribers/s1')[0].body;
  }

  return { ...app, saveChanges };
}

it('sends only the changed fields, and a cleared price as null', async () => {
  const { saveChanges } = await openEditForm();

  await fill('ODP', 'CBR-02 / 4');
  await fill('Special price', '');

  expect(await saveChanges()).toEqual({ odp: 'CBR-02 / 4', customPrice: null });
});

it('does not send a plan that was chosen again', async () => {
  const { saveChanges } = await openEditForm();

  await press('Plan: Home 10');
  await press(/^Home 10/);

  expect(await saveChanges()).toEqual({});
});

it("offers to change the router's profile after a plan change", async () => {
  const { saveChanges } = await openEditForm();
  await press('Plan: Home 10');
  await press(/^Home 20/);

  await saveChanges();

  expect(await screen.findByText(i18n.t('routers.profile.offerTitle'))).toBeOnTheScreen();
});

it('shows a taken username beside its field', async () => {
  const { fakeApi } = await openEditForm();
  fakeApi.handlers['PATCH /subscribers/s1'] = () =>
    createErrorResponse(409, 'ppp_username_taken', {
      fieldErrors: { pppUsername: 'ppp_username_taken' },
    });
  await fill('PPP username', 'budi');

  await press('Save');

  expect(await screen.findByText(/Another subscriber has this username/)).toBeOnTheScreen();
});

describe('the pin', () => {
  it('comes from the current location', async () => {
    const { device, saveChanges } = await openEditForm();
    device.location.setPosition({ lat: -6.93121234, lng: 107.7178 });

    await press('Use my location');

    await screen.findByText(/accurate to about 8 m/);
    expect(await saveChanges()).toEqual({ lat: -6.931212, lng: 107.7178 });
  });

  it('offers the settings when the permission is denied', async () => {
    const { device } = await openEditForm();
    device.location.setAccess({ foreground: 'denied' });
    device.location.setPromptAnswers({ foreground: 'denied' });

    await press('Use my location');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('says when there is no GPS fix', async () => {
    const { device } = await openEditForm();
    device.location.setPosition(null);

    await press('Use my location');

    expect(await screen.findByText(/No GPS signal/)).toBeOnTheScreen();
  });

  it('is shown as coordinates in a build without a map', async () => {
    await openEditForm({ MapView: null });
    await press('Map or link');
    await fill('Coordinates or maps link', '-6,9312 107,7178');

    await press('Save pin');

    expect(await screen.findByText('-6.931200, 107.717800')).toBeOnTheScreen();
  });

  it('explains a short link, which has no coordinates', async () => {
    await openEditForm();
    await press('Map or link');

    await fill('Coordinates or maps link', 'https://maps.app.goo.gl/aB3dE');

    expect(await screen.findByText(/This link has no coordinates/)).toBeOnTheScreen();
  });
});
