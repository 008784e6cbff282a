import { findUnknownPlaceholder, insertText } from './reminderTemplate';

it('finds a misspelled placeholder', () => {
  expect(findUnknownPlaceholder('Halo {name}, bayar {jumlah}')).toBe('{jumlah}');
});

it('accepts a template whose placeholders are all known', () => {
  expect(findUnknownPlaceholder('Halo {name}, bayar {amount}')).toBeUndefined();
});

it('replaces the selection and moves the cursor after the insertion', () => {
  expect(insertText('Halo Budi!', '{name}', { start: 5, end: 9 })).toEqual({
    text: 'Halo {name}!',
    selection: { start: 11, end: 11 },
  });
});

it('appends when there is no selection', () => {
  expect(insertText('Halo ', '{name}').text).toBe('Halo {name}');
});
