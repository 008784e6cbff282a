import { buildClusters } from './clusters';

const AGUS = { position: { lat: -6.93, lng: 107.71 } };
const RINA = { position: { lat: -6.93, lng: 107.711 } };

function listMembers(...args: Parameters<typeof buildClusters>) {
  return buildClusters(...args).map(cluster => cluster.members);
}

it('groups members whose markers are 20 pixels apart', () => {
  expect(listMembers([AGUS, RINA], 20_000)).toEqual([[AGUS, RINA]]);
});

it('separates members whose markers are 60 pixels apart', () => {
  expect(listMembers([AGUS, RINA], 60_000)).toEqual([[AGUS], [RINA]]);
});

it('skips a member without a position', () => {
  expect(listMembers([{ position: null }], 60_000)).toEqual([]);
});
