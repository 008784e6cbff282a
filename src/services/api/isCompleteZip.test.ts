import { isCompleteZip } from './isCompleteZip';

const ARCHIVE = Uint8Array.from([
  ...Array(30).fill(1),
  0x50,
  0x4b,
  0x05,
  0x06,
  ...Array(18).fill(0),
]);

it('accepts an archive with its end record', () => {
  expect(isCompleteZip(ARCHIVE)).toBe(true);
});

it.each([0, 30, ARCHIVE.length - 1])('rejects an archive truncated to %i bytes', byteCount => {
  expect(isCompleteZip(ARCHIVE.slice(0, byteCount))).toBe(false);
});
